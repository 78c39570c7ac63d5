import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { Confirmation } from '../../ui/Confirmation';
import { Sheet } from '../../ui/Sheet';
import type { Ride } from '../ride';

interface DeleteRideButtonProps {
  ride: Ride;
  onDeleted: () => void;
}

function getConfirmationMessage(ride: Ride, storeName: string): string {
  const removal = `“${ride.name}” and its route will be removed from this phone. This can't be undone.`;
  const workout =
    ride.healthStatus === 'synced'
      ? `Its workout stays in ${storeName}.`
      : `Any workout saved to ${storeName} stays there.`;
  return `${removal}\n\n${workout}`;
}

export function DeleteRideButton({ ride, onDeleted }: DeleteRideButtonProps): ReactElement {
  const { rides, health } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRide(): void {
    rides.deleteRide(ride.id);
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <Button
        label="Delete ride"
        icon={Trash}
        variant="plainDestructive"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet title="Delete this ride?" onClose={() => setIsConfirming(false)}>
          <Confirmation
            message={getConfirmationMessage(ride, health.storeName)}
            confirmLabel="Delete"
            onConfirm={deleteRide}
            onCancel={() => setIsConfirming(false)}
          />
        </Sheet>
      )}
    </>
  );
}
