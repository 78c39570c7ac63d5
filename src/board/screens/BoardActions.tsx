import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../ServicesContext';
import { Confirmation } from '../../ui/Confirmation';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { navigateBack } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';

export function BoardActions({ boardName }: { boardName: string }): ReactElement {
  const { board } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  function forgetBoard(): void {
    board.forgetBoard();
    closeSheet();
    navigateBack();
  }

  return (
    <>
      <ListSection title="Pairing">
        <ListRow icon={Search} title="Pair another board" onPress={() => router.push('/scan')} />
        <ListRow
          icon={Trash}
          title="Forget board"
          tone="danger"
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      {isConfirming && (
        <Sheet title={`Forget ${boardName}?`} onClose={closeSheet}>
          <Confirmation
            message="Your rides stay in History. To remove the pairing too, forget the board in your phone's Bluetooth settings."
            confirmLabel="Forget"
            onConfirm={forgetBoard}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
