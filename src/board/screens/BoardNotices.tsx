import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '../../ui/Notice';
import { isKnownBoard } from '../controlRules';
import { useBoardState } from './useBoardState';

/** The warnings that the Board and Diagnostics screens share. */
export function BoardNotices(): ReactElement {
  const board = useBoardState((state) => state.board);
  const isConnected = useBoardState(({ connection }) => connection === 'connected');
  const hasStorageFailure = useBoardState((state) => state.hasStorageFailure);
  return (
    <>
      {isConnected && !isKnownBoard(board) && (
        <Notice
          icon={Lock}
          title={board?.model ? 'Unknown firmware' : 'Unknown model'}
          message="To keep this board safe, Camber reads from it but won't change its mode or lights."
        />
      )}
      {hasStorageFailure && (
        <Notice
          title="Couldn't save your board's details"
          message="Your phone may be out of storage. Camber will keep trying."
        />
      )}
    </>
  );
}
