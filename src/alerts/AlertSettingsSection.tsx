import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Flag from 'lucide-react-native/icons/flag';
import Percent from 'lucide-react-native/icons/percent';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { useUpdateSettings } from '../settings/useSetting';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Notice } from '../ui/Notice';
import { Stepper } from '../ui/Stepper';

const ALERT_SWITCHES = [
  {
    key: 'lowBatteryAlert',
    icon: BatteryLow,
    title: 'Low battery',
    description: 'At 20 % and 10 %',
  },
  {
    key: 'returnRangeAlert',
    icon: Undo2,
    title: 'Time to head back',
    description: 'With Round trip on',
  },
  {
    key: 'autoEndAlert',
    icon: Flag,
    title: 'Ride ended',
    description: 'When a ride ends by itself',
  },
  {
    key: 'chargedAlert',
    icon: BatteryCharging,
    title: 'Charged',
    description: 'While the board is connected',
  },
] as const;

export function AlertSettingsSection(): ReactElement {
  const { settings, alerts, systemUi } = useServices();
  const current = useStore(settings.store);
  const isDenied = useStore(alerts.store, ({ access }) => access === 'denied');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <ListSection title="Alerts">
        {ALERT_SWITCHES.map(({ key, ...text }) => (
          <SwitchRow
            key={key}
            {...text}
            isOn={current[key]}
            onChange={(isOn) => updateSettings({ [key]: isOn })}
          />
        ))}
        {current.chargedAlert && (
          <ListRow icon={Percent} title="Charge level">
            <Stepper
              label="charge level"
              value={current.chargedAlertPct}
              unit="%"
              min={50}
              max={100}
              step={5}
              onChange={(chargedAlertPct) => updateSettings({ chargedAlertPct })}
            />
          </ListRow>
        )}
      </ListSection>
      {isDenied && ALERT_SWITCHES.some(({ key }) => current[key]) && (
        <Notice
          title="Notifications are off"
          message="Allow them to get alerts while your phone is in your pocket."
          action={{ label: 'Open Settings', onPress: systemUi.openSettings }}
        />
      )}
    </>
  );
}
