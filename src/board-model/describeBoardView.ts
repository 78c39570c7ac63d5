import { MODEL_LABELS } from '../board/boardLabels';
import type { BoardModel } from '../db/enums';
import { BOARD_SPECIFICATIONS } from './boardSpecifications';

/** What a screen reader says in place of the 3D view. */
export function describeBoardView(view: {
  model: BoardModel;
  lightsOn: boolean;
  showsUnderside: boolean;
}): string {
  const { wheel } = BOARD_SPECIFICATIONS[view.model];
  const board = `Your ${MODEL_LABELS[view.model]} board with ${wheel.colorName} wheels`;
  const side = view.showsUnderside
    ? 'turned over to show its battery and two motors'
    : 'seen from above';
  return `${board}, ${side}.${view.lightsOn ? ' The headlights are on.' : ''}`;
}
