import type { Cancel, Clock } from '../device/clock';
import type { BoardConnector } from './boardConnector';
import type { BoardReadings, CommandFailure } from './boardService.types';
import type { BoardSession } from './boardSession';
import type { WritableName } from './protocol/uuids';

export type CommandResult = 'confirmed' | CommandFailure;

interface Command {
  name: WritableName;
  value: Uint8Array;
  /** Called immediately before the write. True refuses the command. */
  isTooFast(): boolean;
  isConfirmedBy(readings: Partial<BoardReadings>): boolean;
  /** Called once, unless the command is cancelled first. */
  onResult(result: CommandResult): void;
}

interface Dependencies {
  clock: Clock;
  connector: BoardConnector;
  session: BoardSession;
}

const CONFIRMATION_TIMEOUT_MS = 2_000;
const READ_BACK_INTERVAL_MS = 250;

/**
 * Writes once, then waits for a matching notification or read-back. A command that has timed out
 * or been cancelled while still in the queue is never written.
 */
export function sendCommand({ clock, connector, session }: Dependencies, command: Command): Cancel {
  const timeoutAtMs = clock.getNowMs() + CONFIRMATION_TIMEOUT_MS;
  const cleanups = [clock.setDeadline(timeoutAtMs, () => finish('noResponse'))];
  let isActive = true;
  let isWritten = false;

  function cancel(): void {
    isActive = false;
    cleanups.forEach((cleanup) => cleanup());
  }

  function finish(result: CommandResult): void {
    if (!isActive) return;
    cancel();
    command.onResult(result);
  }

  function beginWrite(): boolean {
    // The timer may not have run yet if the app was suspended.
    if (clock.getNowMs() >= timeoutAtMs) finish('noResponse');
    if (command.isTooFast()) finish('moving');
    if (!isActive) return false;
    isWritten = true;
    // An earlier report describes the state before the write, so it confirms nothing.
    cleanups.push(
      connector.subscribeToReadings((readings) => {
        if (command.isConfirmedBy(readings)) finish('confirmed');
      }),
    );
    return true;
  }

  /** A board may not notify its own client's write, and may apply the write after a delay. */
  async function readBack(): Promise<void> {
    await session.refreshReading(command.name).catch(() => finish('noResponse'));
    if (!isActive) return;
    cleanups.push(clock.setDeadline(clock.getNowMs() + READ_BACK_INTERVAL_MS, readBack));
  }

  // A write that fails or outlasts the command may still have been applied, so it is read back too.
  void session
    .writeValue(command.name, command.value, beginWrite)
    .catch(() => finish('noResponse'))
    .then(() => (isWritten ? readBack() : undefined));
  return cancel;
}
