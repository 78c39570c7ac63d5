import type { BoardModel } from '../db/enums';

/** The view fills its parent. */
export interface BoardViewProps {
  model: BoardModel;
  lightsOn: boolean;
  /** False while the screen is unfocused or the app is in the background. No frame renders then. */
  isVisible: boolean;
}
