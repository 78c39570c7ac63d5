import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HealthStatusCard } from '../../health/HealthStatusCard';
import { useServices } from '../../ServicesContext';
import { Card } from '../../ui/Card';
import { navigateBack } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { ReviewActions } from '../history/ReviewActions';
import type { Ride } from '../ride';
import { ChartsCard } from './ChartsCard';
import { DeleteRideButton } from './DeleteRideButton';
import { NotesCard } from './NotesCard';
import { RideHeading } from './RideHeading';
import { RideNotFound } from './RideNotFound';
import { RideStatistics } from './RideStatistics';
import { loadRideTrack } from './rideTrack';
import { RoutePreview } from './RoutePreview';
import { createSampleSelection } from './sampleSelection';
import { useFinishedRide } from './useFinishedRide';
import { useHasHealthProblem } from './useHasHealthProblem';

function RideDetail({ ride, onDeleted }: { ride: Ride; onDeleted: () => void }): ReactElement {
  const { rides } = useServices();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const [track] = useState(() => loadRideTrack(rides, ride));
  const [selection] = useState(createSampleSelection);
  const hasHealthProblem = useHasHealthProblem(ride);
  const { samples } = track;
  const isSaved = ride.state === 'saved';

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <RoutePreview rideId={ride.id} track={track} selection={selection} />
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.background, boxShadow: `0 -1px 0 ${colors.hairline}` },
        ]}
      >
        {/* "handled" lets a tap reach an editor's buttons while its keyboard is open. */}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <RideHeading ride={ride} />
          {!isSaved && (
            <Card>
              <ReviewActions ride={ride} onDiscarded={onDeleted} />
            </Card>
          )}
          {hasHealthProblem && <HealthStatusCard ride={ride} />}
          <RideStatistics ride={ride} hasAltitude={samples.some(({ altM }) => altM !== null)} />
          {samples.length > 1 && <ChartsCard ride={ride} samples={samples} selection={selection} />}
          {!hasHealthProblem && <HealthStatusCard ride={ride} />}
          <NotesCard ride={ride} />
          {isSaved && <DeleteRideButton ride={ride} onDeleted={onDeleted} />}
        </ScrollView>
      </View>
    </View>
  );
}

export function RideDetailScreen(): ReactElement {
  // A deleted ride stays on display while the screen animates away.
  const [deletedRide, setDeletedRide] = useState<Ride | null>(null);
  const ride = useFinishedRide() ?? deletedRide;
  if (!ride) return <RideNotFound />;

  function closeScreen(): void {
    setDeletedRide(ride);
    navigateBack();
  }

  return <RideDetail key={ride.id} ride={ride} onDeleted={closeScreen} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
