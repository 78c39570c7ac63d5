import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';
import { describeOutcome } from './describeOutcome';
import type { TransferOutcome } from './transferService';

const APPEARANCES = {
  success: { icon: CircleCheck, tone: 'success' },
  information: { icon: Info, tone: 'textSecondary' },
  warning: { icon: TriangleAlert, tone: 'warning' },
} as const;

interface TransferOutcomeNoticeProps {
  outcome: TransferOutcome;
  onDismiss: () => void;
}

export function TransferOutcomeNotice({
  outcome,
  onDismiss,
}: TransferOutcomeNoticeProps): ReactElement {
  const { kind, title, details } = describeOutcome(outcome);
  return (
    <Notice
      {...APPEARANCES[kind]}
      title={title}
      message={details.join('\n')}
      action={{ label: kind === 'success' ? 'Done' : 'Dismiss', onPress: onDismiss }}
    />
  );
}
