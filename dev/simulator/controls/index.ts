import type { ControlGroup } from '../controlGroup';
import { boardControls } from './board';
import { healthControls } from './health';
import { historyControls } from './history';
import { phoneControls } from './phone';
import { riderControls } from './rider';
import { watchControls } from './watch';

export const CONTROL_GROUPS: ControlGroup[] = [
  ...riderControls,
  ...boardControls,
  historyControls,
  healthControls,
  watchControls,
  phoneControls,
];
