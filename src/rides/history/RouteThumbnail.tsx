import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { getThumbnailEnd, THUMBNAIL_EXTENT } from '../thumbnailPath';

interface RouteThumbnailProps {
  /** A ride's `thumbnailPath`. */
  path: string;
}

const TILE_SIZE = 60;
const MARGIN = 26;
const VIEW_BOX_SIZE = THUMBNAIL_EXTENT + 2 * MARGIN;

export function RouteThumbnail({ path }: RouteThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const end = getThumbnailEnd(path);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      {end ? (
        <Svg
          width={TILE_SIZE}
          height={TILE_SIZE}
          viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        >
          <Path
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={end.x} cy={end.y} r={7.5} fill={colors.text} />
        </Svg>
      ) : (
        <MapPinOff size={20} color={colors.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
