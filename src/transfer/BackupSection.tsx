import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatDate, getLocalDate } from '../format/time';
import { useServices } from '../ServicesContext';
import { useSetting } from '../settings/useSetting';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { TransferOutcomeNotice } from './TransferOutcomeNotice';
import { TransferProgress } from './TransferProgress';

function TransferActions(): ReactElement {
  const { clock, transfer } = useServices();
  const lastExportAtMs = useSetting('lastExportAtMs');
  const lastExportDate =
    lastExportAtMs === null
      ? null
      : getLocalDate(lastExportAtMs, clock.getUtcOffsetMin(lastExportAtMs));
  return (
    <>
      <ListRow
        icon={Share}
        title="Export all rides"
        description={
          lastExportDate ? `Last exported ${formatDate(lastExportDate)}` : 'Not exported yet'
        }
        onPress={() => void transfer.exportAllRides()}
      />
      <ListRow
        icon={Download}
        title="Import rides"
        description="From a file exported by Camber"
        onPress={() => void transfer.importRides()}
      />
    </>
  );
}

/** Progress and the outcome take the place of the two actions, where the rider just tapped. */
function BackupContent(): ReactElement {
  const { transfer } = useServices();
  const state = useStore(transfer.store);
  switch (state.phase) {
    case 'idle':
      return <TransferActions />;
    case 'exporting':
    case 'importing':
      return <TransferProgress {...state} onCancel={transfer.cancelTransfer} />;
    default:
      return <TransferOutcomeNotice outcome={state} onDismiss={transfer.dismissOutcome} />;
  }
}

export function BackupSection(): ReactElement {
  return (
    <ListSection
      title="Backup"
      footer="Your rides are left out of cloud backups, so export them to keep a copy or move to a new phone."
    >
      <BackupContent />
    </ListSection>
  );
}
