import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { Cancel, Clock } from '../device/clock';
import type { BoardConnector } from './boardConnector';
import type { Advertisement, BoardLink } from './boardLink';
import type { BoardService, ScanState } from './boardService.types';
import type { BoardStore } from './boardStore';
import { BOARD_SERVICE_UUID, REMOTE_SERVICE_UUID, V1_SERVICE_UUID } from './protocol/uuids';
import { mergeAdvertisement, type ScanResult } from './scanResult';

type BoardScanner = Pick<BoardService, 'scanStore' | 'startScan' | 'stopScan' | 'pairBoard'>;

interface Dependencies {
  boardLink: BoardLink;
  clock: Clock;
  store: BoardStore;
  connector: BoardConnector;
}

const SCAN_TIMEOUT_MS = 20_000;
const SCAN_SERVICE_UUIDS = [BOARD_SERVICE_UUID, REMOTE_SERVICE_UUID, V1_SERVICE_UUID];
const IDLE_STATE: ScanState = { status: 'idle', results: [], pairing: null };

export function createBoardScanner({
  boardLink,
  clock,
  store,
  connector,
}: Dependencies): BoardScanner {
  const scanStore = createStore(() => IDLE_STATE);
  /** Peripherals that advertise the board service and reported an unsupported model. */
  const unsupportedBleIds = new Set<string>();
  let cleanups: Cancel[] = [];

  function applyKnownSupport(result: ScanResult): ScanResult {
    return unsupportedBleIds.has(result.bleId) ? { ...result, kind: 'unsupported' } : result;
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    const { results } = scanStore.getState();
    const previous = results.find(({ bleId }) => bleId === advertisement.bleId);
    const result = applyKnownSupport(mergeAdvertisement(advertisement, previous));
    if (!previous) scanStore.setState({ results: [...results, result] });
    else if (!shallow(previous, result)) {
      scanStore.setState({ results: results.map((item) => (item === previous ? result : item)) });
    }
    clock.runOverdueDeadlines();
  }

  function endSearch(status: ScanState['status']): void {
    cleanups.forEach((cleanup) => cleanup());
    cleanups = [];
    if (store.getState().connection === 'scanning') store.setState({ connection: 'disconnected' });
    scanStore.setState({ status });
  }

  return {
    scanStore,

    startScan() {
      endSearch('searching');
      connector.disconnect();
      store.setState({ connection: 'scanning' });
      scanStore.setState({ results: [], pairing: null });
      cleanups = [
        clock.setDeadline(clock.getNowMs() + SCAN_TIMEOUT_MS, () => endSearch('finished')),
        boardLink.startScan(SCAN_SERVICE_UUIDS, handleAdvertisement, () => endSearch('error')),
      ];
    },

    stopScan() {
      if (scanStore.getState().pairing?.failure === null) connector.disconnect();
      endSearch('idle');
      scanStore.setState(IDLE_STATE);
    },

    async pairBoard(bleId) {
      endSearch('finished');
      scanStore.setState({ pairing: { bleId, failure: null } });
      const result = await connector.connect(bleId);
      if (result === 'cancelled') return false;
      if (result === 'unsupported') unsupportedBleIds.add(bleId);
      scanStore.setState(({ results }) => ({
        results: results.map(applyKnownSupport),
        pairing: result === 'connected' ? null : { bleId, failure: result },
      }));
      return result === 'connected';
    },
  };
}
