import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { ListRow, SwitchRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Stepper } from '../ui/Stepper';
import { useSetting, useUpdateSettings } from './useSetting';
import { WeightRow } from './WeightRow';

const MIN_AUTO_END_MINUTES = 1;
const MAX_AUTO_END_MINUTES = 15;

export function RecordingSection(): ReactElement {
  const updateSettings = useUpdateSettings();
  const autoStart = useSetting('autoStart');
  const autoEnd = useSetting('autoEnd');
  const autoEndMin = useSetting('autoEndMin');
  return (
    <ListSection
      title="Recording"
      footer="Auto-start uses GPS while Camber is open or your board is connected, and for 30 min after that or a ride, then waits until you open Camber again."
    >
      <SwitchRow
        icon={CirclePlay}
        title="Auto-start"
        description="Starts a ride when you set off"
        isOn={autoStart}
        onChange={(isOn) => updateSettings({ autoStart: isOn })}
      />
      <SwitchRow
        icon={CircleStop}
        title="Auto-end"
        description="Ends a ride once you stop"
        isOn={autoEnd}
        onChange={(isOn) => updateSettings({ autoEnd: isOn })}
      />
      {autoEnd && (
        <ListRow icon={Timer} title="End after">
          <Stepper
            label="auto-end timeout"
            value={autoEndMin}
            unit="min"
            min={MIN_AUTO_END_MINUTES}
            max={MAX_AUTO_END_MINUTES}
            onChange={(minutes) => updateSettings({ autoEndMin: minutes })}
          />
        </ListRow>
      )}
      <WeightRow />
    </ListSection>
  );
}
