import type { Cancel, Clock } from '../device/clock';
import { createDeadlineSlot } from '../device/deadlineSlot';
import type { Haptics } from '../device/system';
import type { LocationService } from '../location/locationService.types';
import type { BoardConnector } from './boardConnector';
import type { BoardService } from './boardService.types';
import type { BoardStore } from './boardStore';
import { getLightsLock, getModeLock, isTooFastForModeChange } from './controlRules';
import { encodeLights, encodeMode } from './protocol/codec';
import { type CommandResult, sendCommand } from './sendCommand';

interface Dependencies {
  clock: Clock;
  haptics: Haptics;
  location: Pick<LocationService, 'store'>;
  store: BoardStore;
  connector: BoardConnector;
}

const FAILURE_DISPLAY_MS = 4_000;

const RESULT_HAPTICS = { confirmed: 'success', moving: 'warning', noResponse: 'error' } as const;

/** Each control has at most one pending command. A newer request replaces it. */
export function createBoardCommands({
  clock,
  haptics,
  location,
  store,
  connector,
}: Dependencies): Pick<BoardService, 'setMode' | 'setLights'> {
  let cancelModeCommand: Cancel | null = null;
  let cancelLightsCommand: Cancel | null = null;
  const failureExpiry = createDeadlineSlot(clock, clearFailure);

  function clearFailure(): void {
    failureExpiry.setDeadline(null);
    store.setState({ commandFailure: null });
  }

  function reportResult(result: CommandResult): void {
    haptics.playHaptic(RESULT_HAPTICS[result]);
    if (result === 'confirmed') return;
    failureExpiry.setDeadline(clock.getNowMs() + FAILURE_DISPLAY_MS);
    store.setState({ commandFailure: result });
  }

  function isTooFast(): boolean {
    return isTooFastForModeChange(store.getState().speedMps, location.store.getState().speedMps);
  }

  return {
    setMode(mode) {
      const state = store.getState();
      const session = connector.getSession();
      if (!session || getModeLock(state, mode)) return;
      if (mode === (state.pendingMode ?? state.mode)) return;

      cancelModeCommand?.();
      clearFailure();
      store.setState({ pendingMode: mode });
      cancelModeCommand = sendCommand(
        { clock, connector, session },
        {
          name: 'mode',
          value: encodeMode(mode),
          isTooFast,
          isConfirmedBy: (readings) => readings.mode === mode,
          onResult(result) {
            store.setState({ pendingMode: null });
            reportResult(result);
          },
        },
      );
    },

    setLights(lightsOn) {
      const state = store.getState();
      const session = connector.getSession();
      if (!session || getLightsLock(state)) return;
      if (lightsOn === (state.pendingLightsOn ?? state.lightsOn)) return;

      cancelLightsCommand?.();
      clearFailure();
      store.setState({ pendingLightsOn: lightsOn });
      cancelLightsCommand = sendCommand(
        { clock, connector, session },
        {
          name: 'lights',
          value: encodeLights(lightsOn),
          isTooFast: () => false,
          isConfirmedBy: (readings) => readings.lightsOn === lightsOn,
          onResult(result) {
            store.setState({ pendingLightsOn: null });
            reportResult(result);
          },
        },
      );
    },
  };
}
