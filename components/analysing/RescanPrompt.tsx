import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openPages } from '@/components/scan/routes';
import { ErrorNotice, Footnote, ListGroup, ListRow, useAsyncAction } from '@/components/ui';
import { useDraftStore } from '@/store';

import { UnreadablePages } from './UnreadablePages';

/** The ways from a failed or never started analysis to a new one. */
export function RescanPrompt({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { id, pages, status } = caseView;
  const submitDraft = useDraftStore((state) => state.submitDraft);
  const retry = useAsyncAction(() => submitDraft(id, null));
  const hasFailed = status === 'analysis_failed';

  return (
    <>
      <UnreadablePages caseView={caseView} />
      <ListGroup>
        <ListRow
          icon="file-plus"
          tone="primary"
          title={t('analysing.changePages')}
          subtitle={t('analysing.uploaded', { count: pages.length })}
          onPress={() => openPages(id)}
        />
        {hasFailed && pages.length > 0 && (
          <ListRow
            icon="refresh-cw"
            tone="primary"
            title={t('common.retry')}
            subtitle={t('analysing.samePages')}
            hasChevron={false}
            isLoading={retry.isPending}
            onPress={retry.run}
          />
        )}
      </ListGroup>
      <ErrorNotice error={retry.error} />
      {hasFailed && <Footnote>{t('analysing.retryLimit')}</Footnote>}
    </>
  );
}
