import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Card,
  ErrorNotice,
  ErrorState,
  radius,
  Screen,
  Skeleton,
  SkeletonGroup,
  spacing,
  useAsyncAction,
  useRefreshControl,
} from '@/components/ui';
import { useConnectionStore } from '@/store';
import type { PagedList } from '@/store/pagedList';

// Kept in place, the first card would hide a more urgent case that is inserted above it.
const SCROLL_ANCHORING = { disabled: true };

interface PagedCardListProps<Item> {
  list: PagedList<Item>;
  /** Replaces the list's items. */
  rows?: Item[];
  renderItem: ListRenderItem<Item>;
  header: ReactNode;
  emptyState: ReactNode;
  /** Replaces the error of a first load that failed while the phone is offline. */
  offlineState?: ReactNode;
}

const getKey = ({ id }: { id: string }) => id;

function CardGap() {
  return <View style={styles.gap} />;
}

function CardSkeletons({ count }: { count: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="50%" height={24} />
          <Skeleton width="70%" />
          <Skeleton width="35%" height={24} borderRadius={radius.pill} />
          <Skeleton width="55%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** A tab's screen: a virtualised list that loads itself, with its loading, error and empty states. */
export function PagedCardList<Item extends { id: string }>(props: PagedCardListProps<Item>) {
  const { list, renderItem, header, emptyState, offlineState } = props;
  const { items, nextCursor, status, error, refresh, loadMore } = useStore(list);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const refreshControl = useRefreshControl(refresh);
  const retry = useAsyncAction(refresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  const rows = props.rows ?? items;
  const isLoaded = status === 'loaded';
  const errorState = <ErrorState error={error} onRetry={retry.run} isRetrying={retry.isPending} />;

  useScrollToTop(listRef);
  useEffect(() => {
    void refresh();
  }, [refresh]);

  return (
    <Screen isScrollable={false} hasBottomInset={false}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderItem}
        keyExtractor={getKey}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {isLoaded && isOnline && <ErrorNotice error={error} onRetry={retry.run} />}
          </View>
        }
        ListEmptyComponent={
          <View style={(isLoaded || error) && styles.status}>
            {isLoaded && emptyState}
            {!isLoaded && !error && <CardSkeletons count={3} />}
            {!isLoaded && error && (isOnline ? errorState : (offlineState ?? errorState))}
          </View>
        }
        ListFooterComponent={
          nextCursor ? (
            <View style={styles.footer}>
              {error ? (
                <ErrorNotice error={error} onRetry={loadMore} />
              ) : (
                <CardSkeletons count={1} />
              )}
            </View>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  status: { paddingTop: spacing.lg },
  gap: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
