import type { ControlGroup } from '../controlGroup';
import { phoneControls } from './phone';

export const CONTROL_GROUPS: ControlGroup[] = [phoneControls];
