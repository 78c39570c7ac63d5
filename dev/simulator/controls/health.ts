import type { DevContext } from '../../devContext';
import type { FakeHealthAccess } from '../../fakes/fakeHealthSink';
import { returnToForeground } from '../../returnToForeground';
import type { ControlGroup } from '../controlGroup';

/** A rider changes these in the system settings, so the app learns of it on returning. */
function setAccess(context: DevContext, access: FakeHealthAccess): Promise<void> {
  context.fakes.healthSink.setAccess(access);
  return returnToForeground(context);
}

export const healthControls: ControlGroup = {
  title: 'Health',
  controls: [
    { label: 'Grant Health', run: (context) => setAccess(context, 'granted') },
    { label: 'Partly grant Health', run: (context) => setAccess(context, 'partial') },
    { label: 'Deny Health', run: (context) => setAccess(context, 'denied') },
    { label: 'Remove Health', run: (context) => setAccess(context, 'unavailable') },
    { label: 'Fail Health writes', run: ({ fakes }) => fakes.healthSink.setIsFailing(true) },
    { label: 'Accept Health writes', run: ({ fakes }) => fakes.healthSink.setIsFailing(false) },
  ],
};
