import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { SPACING } from './tokens';

interface EmptyStateProps {
  illustration: ComponentProps<typeof Illustration>['name'];
  title: string;
  message: string;
  action?: Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'icon' | 'isBusy'>;
}

/** An empty or error state, centred in the space that its parent leaves. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.state}>
      <Illustration name={illustration} height={Math.round(height * 0.24)} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text tone="textSecondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.md, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: SPACING.lg, minWidth: 220 },
});
