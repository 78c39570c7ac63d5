import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../ServicesContext';
import { useSetting } from '../settings/useSetting';
import { Notice } from '../ui/Notice';
import { describeReturnWarning } from './returnRange';

export function ReturnRangeNotice(): ReactElement | null {
  const units = useSetting('units');
  const text = useStore(
    useServices().roundTrip.store,
    useShallow(({ warning }) => warning && describeReturnWarning(warning, units)),
  );
  return text && <Notice fill="floating" icon={Undo2} {...text} />;
}
