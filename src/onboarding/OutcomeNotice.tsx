import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';
import type { PermissionStep } from './permissionStep';

const APPEARANCES = {
  granted: { icon: CircleCheck, tone: 'success' },
  blocked: { icon: TriangleAlert, tone: 'warning' },
  unavailable: { icon: Info, tone: 'textSecondary' },
} as const;

/** Says how the step's permission was decided, or that the rider skipped it. */
export function OutcomeNotice({
  step: { outcome, skippedMessage },
}: {
  step: PermissionStep;
}): ReactElement {
  if (!outcome) {
    return (
      <Notice title="Skipped for now" message={skippedMessage} icon={Info} tone="textSecondary" />
    );
  }
  return <Notice title={outcome.title} message={outcome.message} {...APPEARANCES[outcome.kind]} />;
}
