import type { ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletedCase, FirmCase } from '@/api/generated';
import { Button, StatusView, Text } from '@/components/ui';
import { EMPTY_FILTER, isFilterActive } from '@/lib/mandateFilter';
import { useFirmCaseStore } from '@/store';

import { PagedCardList } from '../PagedCardList';
import { DeletedCaseCard } from './DeletedCaseCard';
import { FirmCaseCard } from './FirmCaseCard';
import { MandateFilter } from './MandateFilter';
import { useOfflineMandates } from './useOfflineMandates';

const renderFirmCase: ListRenderItem<FirmCase> = ({ item }) => <FirmCaseCard firmCase={item} />;

export function FirmCaseList({ status, header }: { status: 'open' | 'closed'; header: ReactNode }) {
  const { t } = useTranslation();
  const list = useFirmCaseStore((state) => state[`${status}List`]);
  const isFiltered = useFirmCaseStore(({ filter }) => isFilterActive(filter));
  const changeFilter = useFirmCaseStore((state) => state.changeFilter);
  const offlineMandates = useOfflineMandates();

  const emptyState = isFiltered ? (
    <StatusView
      icon="search"
      tone="neutral"
      {...t('mandates.empty.filtered', { returnObjects: true })}
    >
      <Button
        label={t('mandates.resetFilter')}
        variant="text"
        onPress={() => changeFilter(EMPTY_FILTER)}
      />
    </StatusView>
  ) : (
    <StatusView icon="briefcase" {...t(`mandates.empty.${status}`, { returnObjects: true })}>
      {status === 'open' && (
        <Button
          label={t('mandates.toPool')}
          variant="text"
          onPress={() => router.navigate('/pool')}
        />
      )}
    </StatusView>
  );

  return (
    <PagedCardList
      list={list}
      rows={status === 'open' ? offlineMandates : undefined}
      renderItem={renderFirmCase}
      emptyState={emptyState}
      header={
        <>
          {header}
          <MandateFilter />
        </>
      }
    />
  );
}

export function DeletedCaseList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const list = useFirmCaseStore((state) => state.deletedList);
  const renderDeletedCase: ListRenderItem<DeletedCase> = ({ item }) => (
    <DeletedCaseCard deletedCase={item} title={t('lawyer.deleted.title')} />
  );

  return (
    <PagedCardList
      list={list}
      renderItem={renderDeletedCase}
      emptyState={
        <StatusView
          icon="trash-2"
          tone="neutral"
          {...t('mandates.empty.deleted', { returnObjects: true })}
        />
      }
      header={
        <>
          {header}
          <Text variant="small" color="textMuted">
            {t('lawyer.deleted.message')}
          </Text>
        </>
      }
    />
  );
}
