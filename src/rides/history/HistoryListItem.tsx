import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatDistance, joinMeasurement } from '../../format/measurements';
import { getLocalDate } from '../../format/time';
import { useSetting } from '../../settings/useSetting';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import type { Ride } from '../ride';
import { formatListedDay, formatMonthHeading, formatReviewDay } from './dateLabels';
import { ReviewActions } from './ReviewActions';
import type { HistoryItem } from './rideHistory';
import { RideRow } from './RideRow';

function SectionHeading({ title, detail }: { title: string; detail: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${detail}`}
      style={[styles.heading, { backgroundColor: colors.background }]}
    >
      <Text variant="label" tone="textSecondary">
        {title}
      </Text>
      <Text variant="label" tone="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

function ReviewCard({ ride, today }: { ride: Ride; today: string }): ReactElement {
  const localDate = getLocalDate(ride.startedAtMs, ride.utcOffsetMin);
  return (
    <Card style={styles.reviewCard}>
      <RideRow ride={ride} dayLabel={formatReviewDay(localDate, today)} />
      <View style={styles.reviewActions}>
        {/* The key keeps a recycled cell from showing another ride's confirmation. */}
        <ReviewActions key={ride.id} ride={ride} />
      </View>
    </Card>
  );
}

interface HistoryListItemProps {
  item: HistoryItem;
  /** The snapshot's `localDay`. */
  today: string;
}

export function HistoryListItem({ item, today }: HistoryListItemProps): ReactElement {
  const units = useSetting('units');
  switch (item.type) {
    case 'reviewHeading':
      return <SectionHeading title="To review" detail={formatCount(item.rideCount, 'ride')} />;
    case 'review':
      return <ReviewCard ride={item.ride} today={today} />;
    case 'month':
      return (
        <SectionHeading
          title={formatMonthHeading(new Date(item.localStartMs), today)}
          detail={joinMeasurement(formatDistance(item.distanceM, units))}
        />
      );
    case 'ride': {
      const localDate = getLocalDate(item.ride.startedAtMs, item.ride.utcOffsetMin);
      return <RideRow ride={item.ride} dayLabel={formatListedDay(localDate, today)} />;
    }
  }
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  reviewCard: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: 0,
    paddingTop: SPACING.sm,
  },
  reviewActions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
