import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { useTryWrite } from './toast';
import { SPACING } from './tokens';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  /** A throw is reported to the rider as a failed write. */
  onConfirm: () => void;
  onCancel: () => void;
  isBusy?: boolean;
}

/** The content of a Sheet that asks before a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isBusy,
}: ConfirmationProps): ReactElement {
  const tryWrite = useTryWrite();
  return (
    <>
      <Text tone="textSecondary">{message}</Text>
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant="destructive"
          isBusy={isBusy}
          onPress={() => tryWrite(onConfirm)}
        />
        <Button label="Cancel" variant="secondary" isDisabled={isBusy} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
