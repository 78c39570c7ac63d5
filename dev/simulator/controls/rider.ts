import type { LocationAccess } from '../../../src/location/locationService.types';
import type { DevContext } from '../../devContext';
import { flushPromises } from '../../fakes/fakeTime';
import type { ControlGroup } from '../controlGroup';

/** Leaves the app, changes the access in the system settings, and returns. */
export async function changeLocationAccess(
  { fakes }: Pick<DevContext, 'fakes'>,
  access: LocationAccess,
): Promise<void> {
  fakes.lifecycle.setIsForeground(false);
  fakes.locationSource.setAccess(access);
  fakes.lifecycle.setIsForeground(true);
  await flushPromises();
}

export const riderControls: ControlGroup[] = [
  {
    title: 'Rider',
    controls: [
      { label: 'Move', run: ({ rider }) => rider.startMoving() },
      { label: 'Stop', run: ({ rider }) => rider.stopMoving() },
      { label: 'Lose GPS signal', run: ({ rider }) => rider.setHasSignal(false) },
      { label: 'Regain GPS signal', run: ({ rider }) => rider.setHasSignal(true) },
    ],
  },
  {
    title: 'Location permission',
    controls: [
      { label: 'Grant location', run: (context) => changeLocationAccess(context, 'granted') },
      { label: 'Deny location', run: (context) => changeLocationAccess(context, 'denied') },
      {
        label: 'Approximate location',
        run: (context) => changeLocationAccess(context, 'approximate'),
      },
      {
        label: 'Location services off',
        run: (context) => changeLocationAccess(context, 'servicesOff'),
      },
    ],
  },
];
