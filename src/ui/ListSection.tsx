import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { SPACING } from './tokens';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="label" tone="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
      {footer && (
        <Text variant="caption" tone="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
  card: { padding: 0, paddingVertical: SPACING.xs, overflow: 'hidden' },
  footer: { paddingHorizontal: SPACING.xs },
});
