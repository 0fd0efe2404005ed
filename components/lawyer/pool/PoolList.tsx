import type { ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { PoolCase } from '@/api/generated';
import { Button, StatusView } from '@/components/ui';
import { usePoolStore } from '@/store';
import type { PoolListName } from '@/store/pool';

import { PagedCardList } from '../PagedCardList';
import { PoolCard } from './PoolCard';
import { useAcceptance } from './useAcceptance';
import { usePoolRows } from './usePoolRows';

/** Key it by `listName`: it compares each version of a list with the previous one. */
export function PoolList({ listName, header }: { listName: PoolListName; header: ReactNode }) {
  const { t } = useTranslation();
  const list = usePoolStore((state) => state.lists[listName]);
  const { rows, availableIds } = usePoolRows(list);
  const { accept, pendingCaseId } = useAcceptance(rows);

  const renderItem = useCallback<ListRenderItem<PoolCase>>(
    ({ item }) => {
      const settledState = availableIds.has(item.id) ? 'available' : 'unavailable';
      const state = item.id === pendingCaseId ? 'accepting' : settledState;
      return <PoolCard poolCase={item} state={state} onAccept={accept} />;
    },
    [accept, availableIds, pendingCaseId],
  );

  return (
    <PagedCardList
      list={list}
      rows={rows}
      renderItem={renderItem}
      header={header}
      offlineState={
        <StatusView icon="wifi-off" tone="neutral" {...t('pool.offline', { returnObjects: true })}>
          <Button
            label={t('lawyer.toMandates')}
            variant="text"
            onPress={() => router.navigate('/mandates')}
          />
        </StatusView>
      }
      emptyState={
        <StatusView
          icon="inbox"
          title={t(`pool.emptyTitles.${listName}`)}
          message={t('pool.emptyMessage')}
        />
      }
    />
  );
}
