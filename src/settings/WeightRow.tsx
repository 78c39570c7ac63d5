import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';

import { formatWeight, joinMeasurement } from '../format/measurements';
import { useServices } from '../ServicesContext';
import { ListRow } from '../ui/ListRow';
import { TextEditor } from '../ui/TextEditor';
import { parseWeightKg, validateWeight } from './riderWeight';
import { useSetting } from './useSetting';

export function WeightRow(): ReactElement {
  const { settings } = useServices();
  const units = useSetting('units');
  const weight = formatWeight(useSetting('riderWeightKg'), units);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={Weight}
        title="Your weight"
        description="Used to estimate calories"
        value={joinMeasurement(weight)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextEditor
          title="Your weight"
          label={`Weight in ${weight.unit}`}
          inputMode="numeric"
          initialText={weight.value}
          validateText={(text) => validateWeight(text, units)}
          onSave={(text) => settings.updateSettings({ riderWeightKg: parseWeightKg(text, units) })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
