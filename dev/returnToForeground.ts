import type { Fakes } from './createFakeApp';
import { flushPromises } from './fakes/fakeTime';

/** Leaves the app and returns, which makes it read the permissions again. */
export async function returnToForeground({ fakes }: { fakes: Fakes }): Promise<void> {
  fakes.lifecycle.setIsForeground(false);
  fakes.lifecycle.setIsForeground(true);
  await flushPromises();
}
