import type { Cancel, Clock } from '../device/clock';
import type { BoardLink } from './boardLink';
import type { BoardRecords } from './boardRecords';
import type { BoardConnection, BoardReadings, PairingFailure } from './boardService.types';
import { type BoardSession, startBoardSession } from './boardSession';
import { type BoardStore, NO_READINGS } from './boardStore';
import { createGattClient, type GattClient } from './gattClient';

/** `cancelled` means that `disconnect` or another `connect` replaced the attempt. */
export type ConnectResult = 'connected' | 'cancelled' | PairingFailure;

/** `notFound` means that no peripheral answered. */
type AttemptResult = ConnectResult | 'notFound';

type ReadingsListener = (changes: Partial<BoardReadings>) => void;

/** Owns the one connection to a board, and restores it after a loss. */
export interface BoardConnector {
  /** Replaces the current connection with a single attempt to reach `bleId`. */
  connect(bleId: string): Promise<ConnectResult>;
  /** Retries until `bleId` answers or 2 min pass. If retries are running, restarts their period. */
  connectWithRetries(bleId: string): void;
  /** Ends the connection, the attempt or the retries. */
  disconnect(): void;
  /** Null unless connected. */
  getSession(): BoardSession | null;
  /** Reports every value that the board sends, changed or not, after the store has it. */
  subscribeToReadings(listener: ReadingsListener): Cancel;
}

interface Dependencies {
  boardLink: BoardLink;
  clock: Clock;
  store: BoardStore;
  records: BoardRecords;
}

/** A board can take this long to advertise. */
const CONNECT_TIMEOUT_MS = 15_000;
const RETRY_INTERVAL_MS = 5_000;
const RETRY_PERIOD_MS = 120_000;

export function createBoardConnector({
  boardLink,
  clock,
  store,
  records,
}: Dependencies): BoardConnector {
  const listeners = new Set<ReadingsListener>();
  let client: GattClient | null = null;
  let session: BoardSession | null = null;
  let cancelRetry: Cancel | null = null;
  let retryDeadlineMs = 0;

  function resetConnection(connection: BoardConnection, isUnreachable = false): void {
    if (session) records.saveReadings();
    cancelRetry?.();
    client?.close();
    client = null;
    session = null;
    store.setState({ ...NO_READINGS, connection, isUnreachable });
  }

  function publishReadings(changes: Partial<BoardReadings>): void {
    if (!session) return;
    store.setState(changes);
    records.saveChangedReadings();
    listeners.forEach((listener) => listener(changes));
  }

  async function attemptConnection(bleId: string, timeoutMs: number): Promise<AttemptResult> {
    const attempt = createGattClient({ boardLink, clock, bleId, onLoss: () => handleLoss(bleId) });
    client = attempt;
    let isFound = false;
    const started = await attempt
      .open(timeoutMs)
      .then(() => {
        isFound = true;
        return startBoardSession(
          attempt,
          (changes) => client === attempt && publishReadings(changes),
        );
      })
      .catch(() => null);

    if (client !== attempt) return 'cancelled';
    if (!isFound) return 'notFound';
    if (started === null || attempt.isClosed()) return 'connection';
    if (started === 'unsupported') return 'unsupported';
    const board = records.registerBoard(bleId, started);
    if (!board) return 'storage';
    session = started;
    store.setState({ ...session.getReadings(), board, connection: 'connected' });
    return 'connected';
  }

  function handleLoss(bleId: string): void {
    // A loss before the session starts fails the attempt instead.
    if (!session) return;
    resetConnection('lost');
    retryDeadlineMs = clock.getNowMs() + RETRY_PERIOD_MS;
    void retryConnection(bleId);
  }

  async function retryConnection(bleId: string): Promise<void> {
    const startTimeMs = clock.getNowMs();
    if (startTimeMs >= retryDeadlineMs) return resetConnection('disconnected', true);

    const isLost = store.getState().connection === 'lost';
    const result = await attemptConnection(bleId, isLost ? RETRY_INTERVAL_MS : CONNECT_TIMEOUT_MS);
    if (result === 'connected' || result === 'cancelled') return;
    // A board that answers and then refuses needs pairing again, and each retry could show a prompt.
    if (result !== 'notFound' && !isLost) return resetConnection('disconnected', true);
    client?.close();
    cancelRetry = clock.setDeadline(startTimeMs + RETRY_INTERVAL_MS, () => {
      void retryConnection(bleId);
    });
    // The native connection timeout drives the retries while JavaScript timers are suspended.
    clock.runOverdueDeadlines();
  }

  return {
    getSession: () => session,
    disconnect: () => resetConnection('disconnected'),

    async connect(bleId) {
      resetConnection('connecting');
      const result = await attemptConnection(bleId, CONNECT_TIMEOUT_MS);
      if (result !== 'connected' && result !== 'cancelled') resetConnection('disconnected', true);
      return result === 'notFound' ? 'connection' : result;
    },

    connectWithRetries(bleId) {
      retryDeadlineMs = clock.getNowMs() + RETRY_PERIOD_MS;
      if (store.getState().connection !== 'disconnected') return;
      resetConnection('connecting');
      void retryConnection(bleId);
    },

    subscribeToReadings(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
