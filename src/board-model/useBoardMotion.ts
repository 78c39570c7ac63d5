import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type BoardMotion,
  dragBoard,
  flipBoard,
  INITIAL_MOTION,
  releaseBoard,
  settleBoard,
} from './boardMotion';

/** A drag that starts vertically is left to the screen's scroll view. */
const DRAG_ACTIVATION_OFFSET = 6;

interface BoardMotionControls {
  /** Outside React state, so that a frame of motion re-renders no component. */
  motionStore: StoreApi<BoardMotion>;
  dragGesture: ReturnType<typeof usePanGesture>;
  startFlip(): void;
}

export function useBoardMotion(): BoardMotionControls {
  const [motionStore] = useState(() => createStore(() => INITIAL_MOTION));
  const isMotionReduced = useReducedMotion();

  function startAnimation(motion: BoardMotion): void {
    motionStore.setState(isMotionReduced ? settleBoard(motion) : motion);
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET],
    onUpdate: ({ changeX, changeY }) =>
      motionStore.setState((motion) => dragBoard(motion, { x: changeX, y: changeY })),
    onDeactivate: ({ velocityX, velocityY }) =>
      startAnimation(releaseBoard(motionStore.getState(), { x: velocityX, y: velocityY })),
  });

  return {
    motionStore,
    dragGesture,
    startFlip: () => startAnimation(flipBoard(motionStore.getState())),
  };
}
