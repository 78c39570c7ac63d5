import type { ComponentType } from 'react';

import { createAlertService, type AlertService } from './alerts/alertService';
import type { Notifier } from './alerts/notifier';
import type { BoardViewProps } from './board-model/boardView.types';
import type { BoardLink } from './board/boardLink';
import { createBoardService } from './board/boardService';
import type { BoardService } from './board/boardService.types';
import type { Database } from './db/database';
import type { Clock } from './device/clock';
import type { AppLifecycle, DeviceLocale, Haptics, SystemUi } from './device/system';
import { createHealthService, type HealthService } from './health/healthService';
import type { HealthSink } from './health/healthSink';
import { createLiveActivityService } from './live-activity/liveActivityService';
import type { LockScreenDisplay } from './live-activity/lockScreenDisplay';
import { createLocationService } from './location/locationService';
import type { LocationService } from './location/locationService.types';
import type { LocationSource } from './location/locationSource';
import { createLiveRoute, type LiveRoute } from './map/liveRoute';
import type { RouteMapProps, TileCache } from './map/routeMap.types';
import { createRangeService } from './range/rangeService';
import type { RangeService } from './range/rangeService.types';
import { createRoundTripService, type RoundTripService } from './range/roundTripService';
import { createRecorder } from './recording/recorder';
import type { Recorder } from './recording/recorder.types';
import { createRideHistory, type RideHistory } from './rides/history/rideHistory';
import { createRideRepository, type RideRepository } from './rides/rideRepository';
import { createDataEraser, type DataEraser } from './settings/dataEraser';
import { createSettingsService, type SettingsService } from './settings/settingsService';
import type { FileSystem } from './transfer/fileSystem';
import { createTransferService, type TransferService } from './transfer/transferService';
import type { WatchLink } from './watch-sync/watchLink';
import { createWatchSync, type WatchSync } from './watch-sync/watchSync';

/** Everything that an entry point hands in: adapters on a phone, fakes in development. */
export interface Device {
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  haptics: Haptics;
  systemUi: SystemUi;
  createId: () => string;
  locationSource: LocationSource;
  boardLink: BoardLink;
  healthSink: HealthSink;
  lockScreenDisplay: LockScreenDisplay;
  notifier: Notifier;
  fileSystem: FileSystem;
  watchLink: WatchLink;
  tileCache: TileCache;
  RouteMap: ComponentType<RouteMapProps>;
  BoardView: ComponentType<BoardViewProps>;
}

export interface Services extends Pick<
  Device,
  'clock' | 'lifecycle' | 'locale' | 'haptics' | 'systemUi' | 'RouteMap' | 'BoardView'
> {
  settings: SettingsService;
  rides: RideRepository;
  history: RideHistory;
  location: LocationService;
  board: BoardService;
  range: RangeService;
  recorder: Recorder;
  liveRoute: LiveRoute;
  roundTrip: RoundTripService;
  alerts: AlertService;
  health: HealthService;
  watchSync: WatchSync;
  transfer: TransferService;
  eraser: DataEraser;
}

/** Creates the services in dependency order, then starts them. Each picks what it needs by name. */
export async function startServices(device: Device): Promise<Services> {
  const settings = createSettingsService(device);
  const haptics: Haptics = {
    playHaptic(kind) {
      if (settings.store.getState().haptics) device.haptics.playHaptic(kind);
    },
  };
  const base = { ...device, haptics, settings, rides: createRideRepository(device) };

  const location = createLocationService(base);
  const board = createBoardService({ ...base, location });
  const range = createRangeService({ ...base, board });
  const recorder = createRecorder({ ...base, location, board });
  const core = { ...base, location, board, range, recorder };

  const history = createRideHistory(core);
  const liveRoute = createLiveRoute(core);
  const roundTrip = createRoundTripService(core);
  const alerts = createAlertService({ ...core, roundTrip });
  const health = createHealthService(core);
  const liveActivity = createLiveActivityService(core);
  const watchSync = createWatchSync(core);
  const transfer = createTransferService(core);
  const eraser = createDataEraser({ ...core, watchSync, transfer });

  // A ride that starts in the rider's pocket needs the board for its battery alerts.
  recorder.store.subscribe(({ phase }, previous) => {
    if (phase === 'recording' && previous.phase !== 'recording') board.connectAutomatically();
  });

  await location.start();
  for (const service of [board, recorder, alerts, health, liveActivity, watchSync, transfer]) {
    void service.start();
  }
  device.lifecycle.subscribe(device.clock.runOverdueDeadlines);

  return { ...core, history, liveRoute, roundTrip, alerts, health, watchSync, transfer, eraser };
}
