import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTheme } from './theme';
import { ToastHost, ToastProvider } from './toast';
import { ANIMATION_DURATION_MS, RADII, SPACING } from './tokens';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop and Android's back gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. iOS presents one modal at a time, so a flow of several
 * steps keeps one Sheet mounted and changes its content. A sheet covers the app's toasts, so it
 * shows those of its own content itself.
 */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ToastProvider>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
          <Animated.View
            entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
            onAccessibilityEscape={onClose}
            style={[styles.panel, { backgroundColor: colors.surface }]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {subtitle && (
                    <Text variant="caption" tone="textSecondary">
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon={X} label="Close" fill="surfaceRaised" onPress={onClose} />
              </View>
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </ToastProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    marginTop: SPACING.sm,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, padding: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
