import type { ReactElement } from 'react';

import { AlertSettingsSection } from '../alerts/AlertSettingsSection';
import { HealthSettingsSection } from '../health/HealthSettingsSection';
import { BackupSection } from '../transfer/BackupSection';
import { Screen } from '../ui/Screen';
import { GeneralSection } from './GeneralSection';
import { PrivacySection } from './PrivacySection';
import { RecordingSection } from './RecordingSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <GeneralSection />
      <RecordingSection />
      <HealthSettingsSection />
      <AlertSettingsSection />
      <BackupSection />
      <PrivacySection />
    </Screen>
  );
}
