import type { DevContext } from '../devContext';

/**
 * A named state of the app, opened in the preview with `?scenario=NAME`. It starts past onboarding,
 * on a fixed date, and simulated time stands still after `prepare` until the panel restarts it.
 */
export interface Scenario {
  /** Lower case with hyphens, beginning with the screen: `board-low-battery`. */
  name: string;
  /** The route to open. A function runs after `prepare`. */
  path: string | ((context: DevContext) => string);
  /** Runs before the first screen renders. */
  prepare?: (context: DevContext) => void | Promise<void>;
  /** Holds the launch on the splash screen until it resolves, or fails the launch. */
  beforeLaunch?: () => Promise<void>;
  /** Accessibility labels of the controls to press, in order, once the screen shows. */
  presses?: string[];
  /** The accessibility label or exact text to scroll into view, after the presses. */
  scrollTo?: string;
}
