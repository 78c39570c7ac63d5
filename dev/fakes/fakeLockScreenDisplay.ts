import type {
  LockScreenContent,
  LockScreenDisplay,
} from '../../src/live-activity/lockScreenDisplay';

export interface FakeLockScreenDisplay extends LockScreenDisplay {
  /** What the lock screen shows now. Like a Live Activity, it outlives the process. */
  getContent(): LockScreenContent | null;
  getUpdateCount(): number;
  setIsFailing(isFailing: boolean): void;
}

export function createFakeLockScreenDisplay(): FakeLockScreenDisplay {
  let shownContent: LockScreenContent | null = null;
  let updateCount = 0;
  let isFailing = false;

  async function setContent(content: LockScreenContent | null): Promise<void> {
    if (isFailing) throw new Error('Simulated lock screen failure');
    shownContent = content;
    updateCount += 1;
  }

  return {
    showContent: setContent,
    hideContent: () => setContent(null),
    getContent: () => shownContent,
    getUpdateCount: () => updateCount,
    setIsFailing: (value) => void (isFailing = value),
  };
}
