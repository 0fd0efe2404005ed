import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedCaseList, FirmCaseList } from '@/components/lawyer/mandates/MandateLists';
import { useUnseenDeletions } from '@/components/lawyer/mandates/useUnseenDeletions';
import { TabTitle } from '@/components/lawyer/TabTitle';
import { Notice, SegmentedControl } from '@/components/ui';
import { useFirmCaseStore, useSessionStore } from '@/store';

type ListName = 'open' | 'closed' | 'deleted';

export default function MandatesScreen() {
  const { t } = useTranslation();
  const [listName, setListName] = useState<ListName>('open');
  const firmName = useSessionStore((state) => state.account?.firm?.name);
  const markDeletionsSeen = useFirmCaseStore((state) => state.markDeletionsSeen);
  const deletions = useUnseenDeletions();

  function showList(name: ListName) {
    setListName(name);
    if (name === 'deleted') markDeletionsSeen();
  }

  const header = (
    <>
      <TabTitle title={t('lawyer.tabs.mandates')} subtitle={firmName} />
      <SegmentedControl
        kind="tabs"
        label={t('mandates.lists.label')}
        options={[
          { value: 'open', label: t('mandates.lists.open') },
          { value: 'closed', label: t('mandates.lists.closed') },
          { value: 'deleted', label: t('mandates.lists.deleted') },
        ]}
        value={listName}
        onChange={showList}
      />
      {deletions.length > 0 && listName !== 'deleted' && (
        <Notice
          tone="issue"
          title={t('mandates.recentDeletionsTitle', { count: deletions.length })}
          message={t('mandates.recentDeletions', {
            count: deletions.length,
            references: deletions.map(({ reference }) => reference).join(', '),
          })}
          action={{ label: t('mandates.showDeletions'), onPress: () => showList('deleted') }}
        />
      )}
    </>
  );

  if (listName === 'deleted') return <DeletedCaseList header={header} />;
  return <FirmCaseList key={listName} status={listName} header={header} />;
}
