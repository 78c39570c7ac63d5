import type { DevContext } from '../../devContext';
import type { FakeHealthAccess } from '../../fakes/fakeHealthSink';
import type { ControlGroup } from '../controlGroup';

/** A rider changes these in the system settings, so the app learns of it on returning. */
function setAccess({ fakes }: DevContext, access: FakeHealthAccess): void {
  fakes.lifecycle.setIsForeground(false);
  fakes.healthSink.setAccess(access);
  fakes.lifecycle.setIsForeground(true);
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
