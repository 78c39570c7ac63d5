import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { useSetting, useUpdateSettings } from '../settings/useSetting';
import { SwitchRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Notice } from '../ui/Notice';
import { useShowToast } from '../ui/toast';
import { listPartNames } from './listPartNames';

function AccessNotice(): ReactElement | null {
  const { health } = useServices();
  const { access, deniedParts } = useStore(health.store);
  const action = { label: `Open ${health.storeName}`, onPress: health.openSettings };

  if (access === 'denied') {
    return (
      <Notice
        title={`${health.storeName} access denied`}
        message={`Rides still save in Camber. To log them too, find Camber among the apps in ${health.storeName} and allow it to write workouts.`}
        action={action}
      />
    );
  }
  if (access === 'partial') {
    return (
      <Notice
        icon={Info}
        tone="textSecondary"
        title={`Workouts leave out ${listPartNames(deniedParts)}`}
        message={`To change that, find Camber among the apps in ${health.storeName}.`}
        action={action}
      />
    );
  }
  return null;
}

export function HealthSettingsSection(): ReactElement {
  const { health } = useServices();
  const showToast = useShowToast();
  const updateSettings = useUpdateSettings();
  const isLoggingOn = useSetting('healthOn');
  const isUnavailable = useStore(health.store, ({ access }) => access === 'unavailable');

  function setIsLoggingOn(isOn: boolean): void {
    if (!isOn) return updateSettings({ healthOn: false });
    health.enableLogging().catch(() => {
      showToast({ title: "Couldn't turn on health logging", message: 'Try again in a moment.' });
    });
  }

  return (
    <ListSection title="Health">
      <SwitchRow
        icon={HeartPulse}
        title="Health logging"
        description={
          isUnavailable
            ? `${health.storeName} isn't available on this phone.`
            : `Adds workouts to ${health.storeName}.`
        }
        isOn={isLoggingOn}
        isDisabled={isUnavailable && !isLoggingOn}
        onChange={setIsLoggingOn}
      />
      {isLoggingOn && <AccessNotice />}
    </ListSection>
  );
}
