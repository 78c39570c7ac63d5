import { createAppWithBoard, startRide, updateBoard } from '../support/rideWithBoard';

test('looks for an unreachable board again when a ride starts', async () => {
  const app = await createAppWithBoard();
  await updateBoard(app, { isPoweredOn: false });
  await app.fakes.time.advanceAsync(180_000);
  await updateBoard(app, { isPoweredOn: true });

  await startRide(app);

  expect(app.services.board.store.getState().connection).toBe('connected');
});
