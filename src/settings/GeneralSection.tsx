import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemePreference, UnitSystem } from '../db/enums';
import { UNITS } from '../format/measurements';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SPACING } from '../ui/tokens';
import { useSetting, useUpdateSettings } from './useSetting';

const UNIT_OPTIONS: { value: UnitSystem; label: string }[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function GeneralSection(): ReactElement {
  const updateSettings = useUpdateSettings();
  const units = useSetting('units');
  const theme = useSetting('theme');
  const haptics = useSetting('haptics');
  const { distance, speed, height } = UNITS[units];
  return (
    <ListSection title="General">
      <ListRow
        icon={Ruler}
        title="Units"
        value={`${distance.symbol} · ${speed.symbol} · ${height.symbol}`}
      />
      <View style={styles.control}>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
        />
      </View>
      <ListRow icon={SunMoon} title="Appearance" />
      <View style={styles.control}>
        <SegmentedControl
          label="Appearance"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />
      </View>
      <SwitchRow
        icon={Vibrate}
        title="Haptics"
        isOn={haptics}
        onChange={(isOn) => updateSettings({ haptics: isOn })}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  control: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
