import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../ServicesContext';
import type { BoardState } from '../boardService.types';

/** Compares the selection shallowly, so that a speed notification re-renders nothing else. */
export function useBoardState<Selection>(selector: (state: BoardState) => Selection): Selection {
  return useStore(useServices().board.store, useShallow(selector));
}
