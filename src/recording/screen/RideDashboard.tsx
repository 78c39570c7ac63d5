import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../ServicesContext';
import { useTabBarInset } from '../../ui/TabBar';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/tokens';
import { RideBackdrop } from './RideBackdrop';
import { RideNotices } from './RideNotices';
import { RidePanel } from './RidePanel';
import { RideStatusBar } from './RideStatusBar';

/** The map, with the status bar and notices over its top and the panel over its bottom. */
export function RideDashboard(): ReactElement {
  const { location, recorder } = useServices();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useTabBarInset() + SPACING.sm;
  const [isFollowing, setIsFollowing] = useState(true);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const mapPadding = useMemo(
    () => ({
      top: paddingTop + MIN_TOUCH_SIZE + noticesHeight,
      right: 0,
      bottom: paddingBottom + panelHeight,
      left: 0,
    }),
    [paddingTop, paddingBottom, noticesHeight, panelHeight],
  );

  useEffect(
    () =>
      recorder.store.subscribe(({ phase }, previous) => {
        if (phase !== previous.phase) setIsFollowing(true);
      }),
    [recorder],
  );

  function recenterMap(): void {
    setIsFollowing(true);
    location.locateRider();
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <RideBackdrop
        padding={mapPadding}
        isFollowing={isFollowing}
        onGesture={() => setIsFollowing(false)}
      />
      <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
        <RideStatusBar isFollowing={isFollowing} onRecenter={recenterMap} />
        <ScrollView
          alwaysBounceVertical={false}
          onLayout={(event) => setNoticesHeight(event.nativeEvent.layout.height)}
          style={styles.notices}
          contentContainerStyle={styles.noticeList}
        >
          <RideNotices />
        </ScrollView>
        <View
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
          style={styles.panel}
        >
          <RidePanel />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  notices: { flexGrow: 0, borderRadius: RADII.card },
  noticeList: { gap: SPACING.sm },
  panel: { flexShrink: 1, marginTop: 'auto' },
});
