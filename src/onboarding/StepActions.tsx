import { type ReactElement, useState } from 'react';

import { Button } from '../ui/Button';
import { useShowToast } from '../ui/toast';
import type { PermissionStep } from './permissionStep';

interface StepActionsProps {
  step: PermissionStep;
  isLastStep: boolean;
  onContinue(): void;
}

function RequestButton({ step }: { step: PermissionStep }): ReactElement {
  const showToast = useShowToast();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestAccess(): Promise<void> {
    setIsRequesting(true);
    try {
      await step.requestAccess();
    } catch {
      showToast({
        title: `Couldn't set up ${step.name}`,
        message: 'Try again, or skip it for now.',
      });
    }
    setIsRequesting(false);
  }

  return <Button label={step.requestLabel} isBusy={isRequesting} onPress={requestAccess} />;
}

export function StepActions({ step, isLastStep, onContinue }: StepActionsProps): ReactElement {
  const { outcome } = step;
  if (outcome && outcome.kind !== 'blocked') {
    return <Button label={isLastStep ? 'Get started' : 'Continue'} onPress={onContinue} />;
  }
  return (
    <>
      {outcome ? (
        <Button label="Open Settings" onPress={() => step.openSettings()} />
      ) : (
        <RequestButton step={step} />
      )}
      <Button label="Skip for now" variant="plain" isCompact onPress={onContinue} />
    </>
  );
}
