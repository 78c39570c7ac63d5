import { flushPromises } from '../../dev/fakes/fakeTime';
import { pairBoard } from '../../dev/pairBoard';
import expectedContext from '../fixtures/watch-context.json';
import { buildRide } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';

const PACK = { batterySerial: '00000A2A', batteryType: 'Extended' } as const;

test('sends the context that the Swift core decodes', async () => {
  const app = await createTestApp({ settings: { units: 'imperial', haptics: false } });
  await pairBoard(app, { batterySerial: PACK.batterySerial });
  app.services.board.renameBoard('Commuter');
  for (const id of ['ride-1', 'ride-2', 'ride-3']) {
    const modeUsage = [{ mode: 'Expert', distanceM: 4000, batteryUsedPct: 25 }];
    app.services.rides.insertRide(buildRide({ id, ...PACK, modeUsage }), []);
  }

  expect(app.fakes.watchLink.getContext()).toEqual({
    ...expectedContext,
    board: { ...expectedContext.board, learnedBaseRangeM: expect.closeTo(16_000) },
  });
});

test('sends no learned base for a pack without history', async () => {
  const app = await createTestApp();
  await pairBoard(app);

  expect(app.fakes.watchLink.getContext().board.learnedBaseRangeM).toBeNull();
});

test('tells the watch when the phone releases the board', async () => {
  const app = await createTestApp();
  await pairBoard(app);
  app.services.board.disconnect();

  expect(app.fakes.watchLink.getContext().isConnectedToBoard).toBe(false);
});

test('sends nothing for a change that the watch does not use', async () => {
  const app = await createTestApp();
  await pairBoard(app);
  const updateContext = jest.spyOn(app.fakes.watchLink, 'updateContext');
  app.fakes.boardLink.board.update({ batteryPct: 50 });
  await flushPromises();

  expect(updateContext).not.toHaveBeenCalled();
});

test('sends the context to a watch app that is installed later', async () => {
  const app = await createTestApp();
  app.fakes.watchLink.setIsInstalled(false);
  app.services.settings.updateSettings({ units: 'imperial' });
  app.fakes.watchLink.setIsInstalled(true);

  expect(app.fakes.watchLink.getContext().units).toBe('imperial');
});
