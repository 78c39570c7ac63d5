import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { Notice } from '../ui/Notice';
import type { WatchSyncFailure } from './watchSync';

const MESSAGES: Record<WatchSyncFailure, string> = {
  storage: "This phone couldn't store it. Free up some space. The ride is still on your watch.",
  newerVersion: 'Update Camber on this phone to receive it. The ride is still on your watch.',
  invalid: 'It arrived damaged. Your watch still has the ride and will send it again.',
  tooLarge: "It's too long for this phone to read. The ride is still on your watch.",
};

/** Says why a ride from the watch is missing from History. Renders nothing otherwise. */
export function WatchSyncNotice(): ReactElement | null {
  const { watchSync } = useServices();
  const failure = useStore(watchSync.store, (state) => state.failure);
  if (!failure) return null;

  return (
    <Notice
      icon={Watch}
      title="A watch ride wasn't saved"
      message={MESSAGES[failure]}
      action={{
        label: failure === 'storage' ? 'Try again' : 'Dismiss',
        onPress: watchSync.retryImport,
      }}
    />
  );
}
