import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, formatLiveSpeed, joinMeasurement } from '../../format/measurements';
import { formatShortDuration, formatTimeOfDay, getLocalDate } from '../../format/time';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { Value } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/windowSize';
import { getRidePath } from '../ridePath';
import type { ListedRide } from './historyQueries';
import { RouteThumbnail } from './RouteThumbnail';

interface RideRowProps {
  ride: ListedRide;
  /** The date part of the row's caption, such as "Today". */
  dayLabel: string;
}

/** Lets a caption wrap only between its parts. */
function joinCaption(parts: string[]): string {
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join('\u00A0· ');
}

export const RideRow = memo(function RideRow({ ride, dayLabel }: RideRowProps): ReactElement {
  const { locale } = useServices();
  const { colors } = useTheme();
  const units = useSetting('units');
  const isLargeText = useIsLargeText();

  const localDate = getLocalDate(ride.startedAtMs, ride.utcOffsetMin);
  const start = `${dayLabel}, ${formatTimeOfDay(localDate, locale.uses24HourClock)}`;
  const distance = formatDistance(ride.distanceM, units);
  const duration = formatShortDuration(ride.durationSec);
  const speed = joinMeasurement(formatLiveSpeed(ride.avgSpeedMps, units));
  const isFromWatch = ride.startSource === 'watch';
  const spokenParts = [ride.name, start, joinMeasurement(distance), duration, `average ${speed}`];
  if (isFromWatch) spokenParts.push('recorded on Apple Watch');

  return (
    <Touchable
      label={spokenParts.join(', ')}
      onPress={() => router.navigate(getRidePath(ride.id))}
      style={[styles.row, isLargeText && styles.spacious]}
    >
      {!isLargeText && <RouteThumbnail path={ride.thumbnailPath} />}
      <View style={[styles.body, isLargeText && styles.stacked]}>
        <View style={styles.text}>
          <View style={styles.title}>
            <Text variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1} style={styles.name}>
              {ride.name}
            </Text>
            {isFromWatch && <Watch size={15} color={colors.textSecondary} />}
          </View>
          <Text variant="caption" tone="textSecondary">
            {joinCaption([start, duration, speed])}
          </Text>
        </View>
        <View>
          <Value measurement={distance} size={24} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
  },
  spacious: { paddingVertical: SPACING.md },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
