import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { Text } from '../../ui/Text';
import { TextEditor } from '../../ui/TextEditor';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { MAX_NOTES_LENGTH, type Ride } from '../ride';

export function NotesCard({ ride }: { ride: Ride }): ReactElement {
  const { rides } = useServices();
  const { colors } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const hasNotes = ride.notes !== '';

  return (
    <>
      <Touchable
        label={hasNotes ? `Edit notes: ${ride.notes}` : 'Add notes'}
        onPress={() => setIsEditing(true)}
        style={[styles.card, { backgroundColor: colors.surface }]}
      >
        <View style={styles.header}>
          <Text variant="bodyStrong">{hasNotes ? 'Notes' : 'Add notes'}</Text>
          <Pencil size={16} color={colors.textSecondary} />
        </View>
        {hasNotes && <Text tone="textSecondary">{ride.notes}</Text>}
      </Touchable>
      {isEditing && (
        <TextEditor
          title="Ride notes"
          label="Notes"
          placeholder="How was the ride?"
          multiline
          initialText={ride.notes}
          maxLength={MAX_NOTES_LENGTH}
          onSave={(notes) => rides.updateRide(ride.id, { notes })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
