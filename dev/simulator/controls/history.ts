import { insertSampleRide, insertSampleRides } from '../../sampleRides';
import type { ControlGroup } from '../controlGroup';

export const historyControls: ControlGroup = {
  title: 'History',
  controls: [
    { label: 'Load sample rides', run: ({ services }) => insertSampleRides(services, 48) },
    { label: 'Load 5,000 rides', run: ({ services }) => insertSampleRides(services, 5000) },
    {
      label: 'Add a ride to review',
      run: ({ services }) => insertSampleRide(services, { state: 'ended', startSource: 'auto' }),
    },
  ],
};
