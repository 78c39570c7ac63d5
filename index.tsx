import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { createBoardLink } from './src/adapters/boardLink';
import { openDatabase } from './src/adapters/database';
import { createFileSystem } from './src/adapters/fileSystem';
import { createHaptics } from './src/adapters/haptics';
import { createHealthSink } from './src/adapters/healthSink';
import { createLocationSource } from './src/adapters/locationSource';
import { createLockScreenDisplay } from './src/adapters/lockScreenDisplay';
import { createNotifier } from './src/adapters/notifier';
import { RouteMap } from './src/adapters/RouteMap';
import {
  createAppLifecycle,
  createSystemUi,
  getDeviceLocale,
  systemTime,
} from './src/adapters/system';
import { createTileCache } from './src/adapters/tileCache';
import { createWatchLink } from './src/adapters/watchLink';
import { App } from './src/App';
import { BoardView } from './src/board-model/BoardView';
import { createClock } from './src/device/clock';
import { startServices } from './src/services';
import { startLaunch } from './src/shell/launch';

const launch = startLaunch(async () =>
  startServices({
    database: await openDatabase('camber.db'),
    clock: createClock(systemTime),
    lifecycle: createAppLifecycle(),
    locale: getDeviceLocale(),
    haptics: createHaptics(),
    systemUi: createSystemUi(),
    createId: randomUUID,
    locationSource: createLocationSource(),
    boardLink: createBoardLink(),
    healthSink: createHealthSink(),
    lockScreenDisplay: createLockScreenDisplay(),
    notifier: createNotifier(),
    fileSystem: createFileSystem(),
    watchLink: createWatchLink(),
    tileCache: createTileCache(),
    RouteMap,
    BoardView,
  }),
);

registerRootComponent(() => <App launch={launch} />);
