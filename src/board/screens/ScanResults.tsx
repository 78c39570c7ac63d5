import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../ServicesContext';
import { useHaptics } from '../../ui/haptics';
import { ListSection } from '../../ui/ListSection';
import { Notice } from '../../ui/Notice';
import type { PairingFailure } from '../boardService.types';
import { ScanResultRow } from './ScanResultRow';

const PAIRING_NOTICES: Record<PairingFailure | 'connecting', ComponentProps<typeof Notice>> = {
  connecting: {
    title: 'Accept the pairing request',
    message: 'Your phone asks the first time that you connect.',
    icon: Smartphone,
    tone: 'accentText',
  },
  connection: {
    title: "Couldn't connect",
    message:
      "Press the power button 5 times and tap your board again. If that fails, remove the board in your phone's Bluetooth settings and disconnect any watch or other phone.",
  },
  unsupported: {
    title: "Camber can't control this one",
    message: 'It works with the V2, V2 Dual+, Plus, Stealth, Mini S and Mini X.',
  },
  storage: {
    title: "Couldn't save your board",
    message: 'Your phone may be out of storage. Free some space and tap the board again.',
  },
};

export function ScanResults(): ReactElement | null {
  const { board } = useServices();
  const haptics = useHaptics();
  const { results, pairing } = useStore(board.scanStore);
  if (results.length === 0) return null;

  const connectingBleId = pairing?.failure === null ? pairing.bleId : null;
  const boardsFirst = [
    ...results.filter(({ kind }) => kind === 'board'),
    ...results.filter(({ kind }) => kind !== 'board'),
  ];

  async function pairBoard(bleId: string): Promise<void> {
    if (!(await board.pairBoard(bleId))) return;
    haptics.playHaptic('success');
    router.dismissTo('/');
  }

  return (
    <>
      <ListSection title="Nearby">
        {boardsFirst.map((result) => (
          <ScanResultRow
            key={result.bleId}
            result={result}
            isConnecting={result.bleId === connectingBleId}
            isDisabled={connectingBleId !== null}
            onPress={() => void pairBoard(result.bleId)}
          />
        ))}
      </ListSection>
      {pairing && <Notice {...PAIRING_NOTICES[pairing.failure ?? 'connecting']} />}
    </>
  );
}
