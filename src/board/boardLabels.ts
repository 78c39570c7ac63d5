import type { BatteryType, BoardModel } from '../db/enums';
import type { Board } from './boardService.types';

export const MODEL_LABELS: Record<BoardModel, string> = {
  V2: 'V2',
  V2DualPlus: 'V2 Dual+',
  Stealth: 'Stealth',
  Plus: 'Plus',
  MiniX: 'Mini X',
  MiniS: 'Mini S',
};

export const BATTERY_TYPE_LABELS: Record<BatteryType, string> = {
  Standard: 'Standard Range',
  Extended: 'Extended Range',
  Plus: 'Plus battery',
};

export function getBoardName({ nickname, model }: Pick<Board, 'nickname' | 'model'>): string {
  return nickname ?? (model ? MODEL_LABELS[model] : 'My board');
}
