import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect, useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../../ServicesContext';
import { BottomFade } from '../../ui/BottomFade';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { useTabBarInset } from '../../ui/TabBar';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { WatchSyncNotice } from '../../watch-sync/WatchSyncNotice';
import { HistoryListItem } from './HistoryListItem';
import type { HistoryItem, HistorySnapshot } from './rideHistory';
import { TotalsCard } from './TotalsCard';

const TITLE = 'History';

function getHeadingIndices(items: HistoryItem[]): number[] {
  return items.flatMap(({ type }, index) =>
    type === 'month' || type === 'reviewHeading' ? index : [],
  );
}

function HistoryList({ snapshot }: { snapshot: HistorySnapshot }): ReactElement {
  const { history } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(listRef);
  const headingIndices = useMemo(() => getHeadingIndices(snapshot.items), [snapshot.items]);

  const header = (
    <View style={styles.header}>
      <ScreenHeader title={TITLE} />
      <WatchSyncNotice />
      {snapshot.totals.rideCount > 0 && (
        <TotalsCard totals={snapshot.totals} weeklyDistancesM={snapshot.weeklyDistancesM} />
      )}
    </View>
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <FlashList
        ref={listRef}
        data={snapshot.items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item, target }) => (
          // A sticky heading is a copy, which a screen reader must not repeat.
          <View aria-hidden={target === 'StickyHeader'}>
            <HistoryListItem item={item} today={snapshot.localDay} />
          </View>
        )}
        stickyHeaderIndices={headingIndices}
        ListHeaderComponent={header}
        onEndReached={history.loadNextPage}
        onEndReachedThreshold={2}
        // By default the list would scroll to keep the previous first ride in position.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: tabBarInset + SPACING.lg }}
      />
      <BottomFade />
    </View>
  );
}

export function HistoryScreen(): ReactElement {
  const { history } = useServices();
  useFocusEffect(history.startObserving);
  const snapshot = useStore(history.store, (state) => state.snapshot);

  if (snapshot && snapshot.items.length > 0) return <HistoryList snapshot={snapshot} />;
  return (
    <Screen title={TITLE}>
      <WatchSyncNotice />
      {snapshot && (
        <EmptyState
          illustration="rides"
          title="Ready to roll?"
          message="No rides yet. Start one from the Ride tab."
          action={{ label: 'Go to Ride', onPress: () => router.navigate('/ride') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
