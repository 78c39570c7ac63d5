import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { Confirmation } from '../ui/Confirmation';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { useShowToast } from '../ui/toast';

export function DeleteAllDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { eraser, health, recorder } = useServices();
  // Called outside the Sheet, so that the toast outlives it.
  const showToast = useShowToast();
  const isRiding = useStore(recorder.store, ({ phase }) => phase !== 'idle');
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAllData(): Promise<void> {
    setIsDeleting(true);
    try {
      await eraser.deleteAllData();
      showToast({ title: 'All data deleted', isSuccess: true });
    } catch {
      showToast({
        title: "Couldn't delete everything",
        message: 'Free some space on your phone, then try again in Settings.',
      });
    }
    onClose();
  }

  return (
    <Sheet title="Delete all data?" onClose={onClose}>
      {isRiding && <Notice title="Your ride in progress is deleted too" fill="surfaceRaised" />}
      <Confirmation
        message={`This removes every ride, your board, your settings and saved maps from this phone, and can't be undone. Workouts in ${health.storeName} and files you exported remain.`}
        confirmLabel="Delete everything"
        isBusy={isDeleting}
        onConfirm={deleteAllData}
        onCancel={onClose}
      />
    </Sheet>
  );
}
