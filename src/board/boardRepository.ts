import { desc, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { boards } from '../db/schema/boards';
import type { Board } from './boardService.types';

export interface BoardRepository {
  getBoard(boardId: string): Board | undefined;
  findBoardBySerial(serial: string): Board | undefined;
  /** Most recently connected first. */
  listBoards(): Board[];
  saveBoard(board: Board): void;
  /** The foreign key sets `boardId` of the board's rides to null. */
  deleteBoard(boardId: string): void;
  deleteAllBoards(): void;
}

export function createBoardRepository(database: Database): BoardRepository {
  return {
    getBoard: (boardId) => database.select().from(boards).where(eq(boards.id, boardId)).get(),

    findBoardBySerial: (serial) =>
      database.select().from(boards).where(eq(boards.serial, serial)).get(),

    listBoards: () => database.select().from(boards).orderBy(desc(boards.lastConnectedAtMs)).all(),

    saveBoard(board) {
      database
        .insert(boards)
        .values(board)
        .onConflictDoUpdate({ target: boards.id, set: board })
        .run();
    },

    deleteBoard(boardId) {
      database.delete(boards).where(eq(boards.id, boardId)).run();
    },

    deleteAllBoards() {
      database.delete(boards).run();
    },
  };
}
