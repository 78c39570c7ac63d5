import { Canvas } from '@react-three/fiber';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { IconButton } from '../ui/IconButton';
import { Illustration } from '../ui/Illustration';
import { useTheme } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { isUndersideUp } from './boardMotion';
import type { BoardViewProps } from './boardView.types';
import { describeBoardView } from './describeBoardView';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { BoardScene, CAMERA } from './scene/BoardScene';
import { useBoardMotion } from './useBoardMotion';

function InteractiveBoard(props: BoardViewProps): ReactElement {
  const { scheme } = useTheme();
  const { motionStore, dragGesture, startFlip } = useBoardMotion();
  const showsUnderside = useStore(motionStore, isUndersideUp);
  const [renderError, setRenderError] = useState<Error>();
  if (renderError) throw renderError;

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={describeBoardView({ ...props, showsUnderside })}
          style={styles.fill}
        >
          {/* The canvas has a PanResponder of its own, which would claim every touch. */}
          <View style={styles.canvas}>
            <Canvas flat camera={CAMERA} frameloop={props.isVisible ? 'demand' : 'never'}>
              <BoardScene
                {...props}
                scheme={scheme}
                motionStore={motionStore}
                onRenderError={setRenderError}
              />
            </Canvas>
          </View>
        </View>
      </GestureDetector>
      <View style={styles.flipButton}>
        <IconButton
          icon={Rotate3d}
          label={showsUnderside ? 'Show the top of the board' : 'Show the underside of the board'}
          tone="textSecondary"
          onPress={startFlip}
        />
      </View>
    </View>
  );
}

/** The 3D board, or an illustration if GL fails. */
export const BoardView = memo(function BoardView(props: BoardViewProps): ReactElement {
  return (
    <RenderErrorBoundary fallback={<Illustration name="board" height="100%" />}>
      <InteractiveBoard {...props} />
    </RenderErrorBoundary>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { flex: 1, pointerEvents: 'none' },
  flipButton: { position: 'absolute', bottom: 0, left: SPACING.lg },
});
