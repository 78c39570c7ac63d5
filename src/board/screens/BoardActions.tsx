import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../ServicesContext';
import { Confirmation } from '../../ui/Confirmation';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { navigateBack } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { useBoardState } from './useBoardState';

function ConnectionRow(): ReactElement | null {
  const { board } = useServices();
  const isDisconnected = useBoardState(({ connection }) => connection === 'disconnected');
  const hasAccess = useBoardState(({ access }) => access === 'granted');
  if (isDisconnected) {
    return hasAccess ? <ListRow icon={Plug} title="Connect" onPress={board.connect} /> : null;
  }
  return (
    <ListRow
      icon={Unplug}
      title="Disconnect"
      description="Frees the board for your watch."
      onPress={board.disconnect}
    />
  );
}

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
      <ListSection title="Connection">
        <ConnectionRow />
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
