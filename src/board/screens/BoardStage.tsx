import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoardModel } from '../../db/enums';
import { useServices } from '../../ServicesContext';
import { useIsScreenVisible } from '../../shell/useVisibleStore';
import { SPACING } from '../../ui/tokens';
import { useBoardState } from './useBoardState';

/** A board of unknown model is drawn with the most common outline. */
const FALLBACK_MODEL: BoardModel = 'V2';

/** The 3D board, in the height that the rest of the screen leaves. */
export function BoardStage({ model }: { model: BoardModel | null }): ReactElement {
  const { BoardView } = useServices();
  const isVisible = useIsScreenVisible();
  const lightsOn = useBoardState((state) => state.lightsOn === true);
  return (
    <View style={styles.stage}>
      <View style={StyleSheet.absoluteFill}>
        <BoardView model={model ?? FALLBACK_MODEL} lightsOn={lightsOn} isVisible={isVisible} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 128, marginHorizontal: -SPACING.lg },
});
