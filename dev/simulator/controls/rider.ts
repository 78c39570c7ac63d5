import type { LocationAccess } from '../../../src/location/locationService.types';
import type { DevContext } from '../../devContext';
import { returnToForeground } from '../../returnToForeground';
import type { ControlGroup } from '../controlGroup';

/** Leaves the app, changes the access in the system settings, and returns. */
export function changeLocationAccess(
  context: Pick<DevContext, 'fakes'>,
  access: LocationAccess,
): Promise<void> {
  context.fakes.locationSource.setAccess(access);
  return returnToForeground(context);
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
