import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomFade } from './BottomFade';
import { IconButton } from './IconButton';
import { useTabBarInset } from './TabBar';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, SPACING } from './tokens';

/** Goes back, or to the first tab when a link opened the screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ fill }: { fill?: 'glass' }): ReactElement {
  return <IconButton icon={ChevronLeft} label="Back" fill={fill} onPress={navigateBack} />;
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
  /** A pushed screen has a back button and no tab bar. */
  isPushed?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  action,
  isPushed,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {isPushed && <BackButton />}
      <View style={styles.titles}>
        <Text role="heading" variant={isPushed ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle}
      </View>
      {action}
    </View>
  );
}

/** A scrolling screen with margins, clear of the status bar, the home bar and the tab bar. */
export function Screen({
  children,
  ...header
}: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const paddingBottom = (header.isPushed ? insets.bottom : tabBarInset) + SPACING.lg;
  const headerElement = <ScreenHeader {...header} />;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header.isPushed && <View style={styles.fixedHeader}>{headerElement}</View>}
      {/* "handled" lets a tap reach an editor's buttons while its keyboard is open. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {!header.isPushed && headerElement}
        {children}
      </ScrollView>
      {!header.isPushed && <BottomFade />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  fixedHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: { flex: 1 },
});
