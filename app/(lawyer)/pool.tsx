import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PoolList } from '@/components/lawyer/pool/PoolList';
import { TabTitle } from '@/components/lawyer/TabTitle';
import { Notice, SegmentedControl } from '@/components/ui';
import { usePoolStore, useSessionStore } from '@/store';
import type { PoolListName } from '@/store/pool';

export default function PoolScreen() {
  const { t } = useTranslation();
  const [listName, setListName] = useState<PoolListName>('running');
  const regions = useSessionStore((state) => state.account?.firm?.regionPrefixes) ?? [];
  const expiredList = usePoolStore((state) => state.lists.expired);
  // The count is known only once the last page is loaded.
  const expiredCount = useStore(expiredList, ({ items, nextCursor }) =>
    nextCursor ? undefined : items.length,
  );

  useEffect(() => {
    void expiredList.getState().refresh();
  }, [expiredList]);

  const regionNames = t('pool.regions', { count: regions.length, regions: regions.join(', ') });
  // The tabs are always there, because tabs that appear would move the cards under the thumb.
  const header = (
    <>
      <TabTitle
        title={t('pool.title')}
        subtitle={`${regionNames} · ${t(`pool.order.${listName}`)}`}
      />
      <SegmentedControl
        kind="tabs"
        label={t('pool.lists.label')}
        options={[
          { value: 'running', label: t('pool.lists.running') },
          { value: 'expired', label: t('pool.lists.expired'), count: expiredCount },
        ]}
        value={listName}
        onChange={setListName}
      />
      {listName === 'expired' && <Notice tone="issue" message={t('pool.lateAdmission')} />}
    </>
  );
  return <PoolList key={listName} listName={listName} header={header} />;
}
