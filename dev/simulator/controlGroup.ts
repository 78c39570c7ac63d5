import type { DevContext } from '../devContext';

/** A row of buttons in the simulator panel. Labels are unique across the panel. */
export interface ControlGroup {
  title: string;
  controls: { label: string; run: (context: DevContext) => unknown }[];
}
