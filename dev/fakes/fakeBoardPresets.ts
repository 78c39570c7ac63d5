import type { BoardModel } from '../../src/db/enums';
import type { FakeBoardState } from './fakeBoardValues';

type Preset = Pick<FakeBoardState, 'name' | 'model' | 'pack' | 'modeCount' | 'mode'>;

/** Each model with its stock pack. Only the Stealth offers Hyper. */
export const MODEL_PRESETS: Record<BoardModel, Preset> = {
  V2: { name: 'Boosted V2', model: 'V2', pack: 'Standard', modeCount: 4, mode: 'Expert' },
  V2DualPlus: {
    name: 'Boosted Dual+',
    model: 'V2DualPlus',
    pack: 'Extended',
    modeCount: 4,
    mode: 'Pro',
  },
  Plus: { name: 'Boosted Plus', model: 'Plus', pack: 'Extended', modeCount: 4, mode: 'Pro' },
  Stealth: {
    name: 'Boosted Stealth',
    model: 'Stealth',
    pack: 'Extended',
    modeCount: 5,
    mode: 'Hyper',
  },
  MiniS: {
    name: 'Boosted Mini S',
    model: 'MiniS',
    pack: 'Standard',
    modeCount: 4,
    mode: 'Beginner',
  },
  MiniX: { name: 'Boosted Mini X', model: 'MiniX', pack: 'Extended', modeCount: 4, mode: 'Eco' },
};
