import HardDrive from 'lucide-react-native/icons/hard-drive';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ReturnRangeNotice } from '../../range/ReturnRangeNotice';
import { useServices } from '../../ServicesContext';
import { Notice } from '../../ui/Notice';
import { isAccessBlocked, LocationProblemNotice } from './LocationProblem';

function LocationNotice(): ReactElement | null {
  const { location } = useServices();
  const access = useStore(location.store, (state) => state.access);
  const signal = useStore(location.store, (state) => state.signal);

  if (isAccessBlocked(access)) return <LocationProblemNotice access={access} />;
  if (signal === 'good') return null;
  return (
    <Notice
      fill="floating"
      icon={SatelliteDish}
      title={signal === 'lost' ? 'No GPS signal' : 'Waiting for GPS'}
      message="Still recording. Your route continues as soon as there's a signal."
    />
  );
}

export function RideNotices(): ReactElement {
  const { recorder } = useServices();
  const isRecording = useStore(recorder.store, (state) => state.phase === 'recording');
  const hasStorageFailure = useStore(recorder.store, (state) => state.hasStorageFailure);
  return (
    <>
      {hasStorageFailure && (
        <Notice
          fill="floating"
          icon={HardDrive}
          tone="danger"
          title="Can't save your ride right now"
          message="Free some storage and leave Camber open. It keeps trying."
        />
      )}
      {isRecording && <LocationNotice />}
      <ReturnRangeNotice />
    </>
  );
}
