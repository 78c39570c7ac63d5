import type { FakeBoardState } from '../../dev/fakes/fakeBoardValues';
import { flushPromises } from '../../dev/fakes/fakeTime';
import { pairBoard } from '../../dev/pairBoard';
import { createTestApp, type TestApp } from '../support/createTestApp';

export async function createPairedApp(boardState: Partial<FakeBoardState> = {}) {
  const app = await createTestApp();
  await pairBoard(app, boardState);
  return app;
}

export function getBoardState({ services }: TestApp) {
  return services.board.store.getState();
}

export function listOperations({ fakes }: TestApp, type: 'connect' | 'write') {
  return fakes.boardLink.operations.filter((operation) => operation.type === type);
}

export async function setMode({ services }: TestApp, mode) {
  services.board.setMode(mode);
  await flushPromises();
}
