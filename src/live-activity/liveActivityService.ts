import type { BoardService } from '../board/boardService.types';
import type { Clock } from '../device/clock';
import { createDeadlineSlot } from '../device/deadlineSlot';
import type { AppLifecycle } from '../device/system';
import type { LocationService } from '../location/locationService.types';
import type { Recorder } from '../recording/recorder.types';
import type { SettingsService } from '../settings/settingsService';
import { buildLockScreenContent, getStatus, type LockScreenInputs } from './lockScreenContent';
import type { LockScreenDisplay } from './lockScreenDisplay';

interface LiveActivityService {
  /** Removes what an earlier process left on the lock screen, then mirrors the recorder. */
  start(): void;
}

interface Dependencies {
  clock: Clock;
  lifecycle: AppLifecycle;
  settings: Pick<SettingsService, 'store'>;
  location: Pick<LocationService, 'store'>;
  board: Pick<BoardService, 'store'>;
  recorder: Pick<Recorder, 'store'>;
  lockScreenDisplay: LockScreenDisplay;
}

/** iOS can ignore more frequent updates, and each one writes to disk on Android. */
const RECORDING_INTERVAL_MS = 5000;
/** Renews `staleAtMs` while no figure but the battery changes. */
const WAITING_INTERVAL_MS = 30_000;

export function createLiveActivityService(dependencies: Dependencies): LiveActivityService {
  const { clock, lifecycle, settings, location, board, recorder, lockScreenDisplay } = dependencies;
  const nextUpdate = createDeadlineSlot(clock, updateDisplay);
  let shownStatus: string | null = null;
  let isSending = false;
  let isUpdateDue = false;

  function getInputs(): LockScreenInputs {
    return {
      recorder: recorder.store.getState(),
      location: location.store.getState(),
      board: board.store.getState(),
      units: settings.store.getState().units,
    };
  }

  async function sendContent(): Promise<void> {
    try {
      const content = buildLockScreenContent(getInputs(), clock.getNowMs());
      await (content ? lockScreenDisplay.showContent(content) : lockScreenDisplay.hideContent());
    } catch {
      // Expected when iOS refuses a start from the background. The next update tries again.
    }
  }

  /** One native call runs at a time, so that an update cannot overtake the end. */
  async function sendLatestContent(): Promise<void> {
    isUpdateDue = true;
    if (isSending) return;
    isSending = true;
    while (isUpdateDue) {
      isUpdateDue = false;
      await sendContent();
    }
    isSending = false;
  }

  function updateDisplay(): void {
    const inputs = getInputs();
    shownStatus = getStatus(inputs);
    const isRecording = inputs.recorder.phase === 'recording';
    const intervalMs = isRecording ? RECORDING_INTERVAL_MS : WAITING_INTERVAL_MS;
    nextUpdate.setDeadline(shownStatus === null ? null : clock.getNowMs() + intervalMs);
    void sendLatestContent();
  }

  function updateIfStatusChanged(): void {
    if (getStatus(getInputs()) !== shownStatus) updateDisplay();
  }

  return {
    start() {
      for (const { store } of [recorder, location, board]) store.subscribe(updateIfStatusChanged);
      // Entering the foreground retries a refused start; leaving it shows current figures.
      lifecycle.subscribe(updateDisplay);
      updateDisplay();
    },
  };
}
