import type { BoardService } from '../src/board/boardService.types';
import type { FakeBoardLink } from './fakes/fakeBoardLink';
import type { FakeBoardState } from './fakes/fakeBoardValues';

interface Context {
  services: { board: BoardService };
  fakes: { boardLink: FakeBoardLink };
}

/** Applies `boardState` to the fake board, then connects to it. No time passes. */
export async function pairBoard(
  { services, fakes }: Context,
  boardState: Partial<FakeBoardState> = {},
): Promise<void> {
  const { board } = fakes.boardLink;
  board.update(boardState);
  const { bleId } = board.store.getState();
  await services.board.requestAccess();
  const isPaired = await services.board.pairBoard(bleId);
  services.board.stopScan();
  if (!isPaired) throw new Error(`Pairing failed for bleId ${bleId}`);
}
