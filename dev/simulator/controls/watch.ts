import type { DevContext } from '../../devContext';
import { generateWatchPayload } from '../../generateWatchPayload';
import type { ControlGroup } from '../controlGroup';

const RIDE_DURATION_SEC = 900;

function sendRide({ fakes }: DevContext, startedAtMs: number, durationSec: number): void {
  const utcOffsetMin = fakes.time.getUtcOffsetMin(startedAtMs);
  fakes.watchLink.sendRide(generateWatchPayload({ startedAtMs, durationSec, utcOffsetMin }));
}

function sendNewRide(context: DevContext): void {
  const startedAtMs = Math.round(context.fakes.time.getNowMs()) - RIDE_DURATION_SEC * 1000;
  sendRide(context, startedAtMs, RIDE_DURATION_SEC);
}

function sendCopyOfLastRide(context: DevContext): void {
  const ride = context.services.rides
    .listRidesInStates(['saved', 'ended'])
    .find(({ startSource }) => startSource !== 'watch');
  if (ride) sendRide(context, ride.startedAtMs, ride.durationSec);
}

export const watchControls: ControlGroup = {
  title: 'Watch',
  controls: [
    { label: 'Deliver a watch ride', run: sendNewRide },
    { label: 'Duplicate the last phone ride', run: sendCopyOfLastRide },
    { label: 'Deliver a damaged file', run: ({ fakes }) => fakes.watchLink.deliverFile('{"id":') },
  ],
};
