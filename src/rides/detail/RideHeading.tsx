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
import { useIsLargeText, useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { MAX_NAME_LENGTH, type Ride } from '../ride';
import { useRideCaption } from './useRideCaption';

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
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View>
      <View style={!isLargeText && styles.columns}>
        <Touchable
          label={`Rename ${ride.name}`}
          onPress={() => setIsRenaming(true)}
          style={styles.nameButton}
        >
          <Text variant="heading" style={styles.name}>
            {ride.name}
          </Text>
          <Pencil size={16} color={colors.textSecondary} />
        </Touchable>
        <View accessible aria-label={`Distance, ${joinMeasurement(distance)}`}>
          <Value measurement={distance} size={56} />
        </View>
      </View>
      <Text variant="caption" tone="textSecondary">
        {caption}
      </Text>
      {ride.startSource === 'watch' && (
        <View style={styles.watchMark}>
          <Watch size={15} color={colors.textSecondary} />
          <Text variant="caption" tone="textSecondary" style={styles.name}>
            Recorded on Apple Watch
          </Text>
        </View>
      )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  nameButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
  watchMark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
});
