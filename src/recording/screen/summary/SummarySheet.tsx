import { type ReactElement, useState } from 'react';

import { formatTimeOfDay, getLocalDate } from '../../../format/time';
import { useServices } from '../../../ServicesContext';
import { useSetting } from '../../../settings/useSetting';
import { Confirmation } from '../../../ui/Confirmation';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useShowToast } from '../../../ui/toast';
import { SummaryActions } from './SummaryActions';
import { SummaryFigures } from './SummaryFigures';
import { getSummaryText } from './summaryText';

export function SummarySheet({ rideId }: { rideId: string }): ReactElement | null {
  const { locale, recorder, rides } = useServices();
  const units = useSetting('units');
  const showToast = useShowToast();
  const [ride] = useState(() => rides.getRide(rideId));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!ride) return null;

  function dismissSummary(): void {
    recorder.dismissSummary();
    showToast({
      title: 'Kept for later',
      message: "It's in History under “To review”.",
      isSuccess: true,
    });
  }

  if (isConfirmingDiscard) {
    const cancelDiscard = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet title="Discard this ride?" onClose={cancelDiscard}>
        <Confirmation
          message="The ride and its route will be removed. This can't be undone."
          confirmLabel="Discard ride"
          onConfirm={() => recorder.discardRide(rideId)}
          onCancel={cancelDiscard}
        />
      </Sheet>
    );
  }

  const { title, explanation } = getSummaryText(ride, units);
  const [startTime, endTime] = [ride.startedAtMs, ride.endedAtMs].map((timeMs) =>
    formatTimeOfDay(getLocalDate(timeMs, ride.utcOffsetMin), locale.uses24HourClock),
  );
  return (
    <Sheet
      title={title}
      subtitle={`${ride.name} · ${startTime} – ${endTime}`}
      onClose={dismissSummary}
    >
      {explanation && <Text tone={ride.discardReason ? 'warning' : 'text'}>{explanation}</Text>}
      <SummaryFigures ride={ride} />
      <SummaryActions ride={ride} onConfirmDiscard={() => setIsConfirmingDiscard(true)} />
    </Sheet>
  );
}
