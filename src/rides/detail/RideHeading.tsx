import Pencil from 'lucide-react-native/icons/pencil';
import Watch from 'lucide-react-native/icons/watch';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, joinMeasurement } from '../../format/measurements';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { Value } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { TextEditor } from '../../ui/TextEditor';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/windowSize';
import { MAX_NAME_LENGTH, type Ride } from '../ride';
import { useRideCaption } from './useRideCaption';

/** A longer name would take more than two lines at the heading size. */
const MAX_HEADING_LENGTH = 28;

function WatchMark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.iconRow}>
      <Watch size={15} color={colors.textSecondary} />
      <Text variant="caption" tone="textSecondary" style={styles.shrinkable}>
        Recorded on Apple Watch
      </Text>
    </View>
  );
}

function validateName(name: string): string | null {
  return name === '' ? 'Give the ride a name.' : null;
}

/** The name, which opens its editor, with the start time and the distance. */
export function RideHeading({ ride }: { ride: Ride }): ReactElement {
  const { rides } = useServices();
  const { colors } = useTheme();
  const distance = formatDistance(ride.distanceM, useSetting('units'));
  const caption = useRideCaption(ride);
  const isLargeText = useIsLargeText();
  const isLongName = ride.name.length > MAX_HEADING_LENGTH;
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <View style={!isLargeText && styles.columns}>
        <View style={styles.shrinkable}>
          <Touchable
            label={`Rename ${ride.name}`}
            onPress={() => setIsRenaming(true)}
            style={styles.nameButton}
          >
            <View style={styles.iconRow}>
              <Text variant={isLongName ? 'subheading' : 'heading'} style={styles.shrinkable}>
                {ride.name}
              </Text>
              <View>
                <Pencil size={16} color={colors.textSecondary} />
              </View>
            </View>
          </Touchable>
          <Text variant="caption" tone="textSecondary">
            {caption}
          </Text>
          {ride.startSource === 'watch' && <WatchMark />}
        </View>
        <View
          accessible
          aria-label={`Distance, ${joinMeasurement(distance)}`}
          style={styles.distance}
        >
          <Value measurement={distance} size={56} />
        </View>
      </View>
      {isRenaming && (
        <TextEditor
          title="Rename ride"
          label="Name"
          initialText={ride.name}
          maxLength={MAX_NAME_LENGTH}
          validateText={validateName}
          onSave={(name) => rides.updateRide(ride.id, { name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  shrinkable: { flexShrink: 1 },
  nameButton: { justifyContent: 'flex-end', paddingTop: SPACING.md },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  distance: { paddingTop: SPACING.sm },
});
