import { flushPromises } from '../../dev/fakes/fakeTime';
import { insertSampleRide } from '../../dev/sampleRides';
import { SCENARIOS } from '../../dev/scenarios';
import { watchControls } from '../../dev/simulator/controls/watch';
import { createTestApp } from '../support/createTestApp';

test('every scenario has a name of its own', () => {
  const names = SCENARIOS.map(({ name }) => name);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('the watch duplicate of a sample ride goes to review', async () => {
  const app = await createTestApp();
  insertSampleRide(app.services);
  watchControls.controls.find(({ label }) => label === 'Duplicate the last phone ride').run(app);
  await flushPromises();

  expect(app.services.rides.listRidesInStates(['ended'])).toMatchObject([
    { discardReason: 'duplicate' },
  ]);
});
