import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeHaptics } from '../../dev/fakes/fakeSystem';
import { HapticsContext } from '../../src/ui/haptics';
import { Stepper } from '../../src/ui/Stepper';
import { TextField } from '../../src/ui/TextField';

beforeEach(() => jest.clearAllMocks());

test('a text field announces its error', async () => {
  await render(<TextField label="Name" value="" error="Give the ride a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Give the ride a name.');
});

test('a stepper announces its new value', async () => {
  await render(
    <HapticsContext value={createFakeHaptics()}>
      <Stepper label="timeout" value={3} unit="min" min={1} max={15} onChange={() => {}} />
    </HapticsContext>,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Increase timeout' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('4 min');
});
