import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDraftDialog } from '@/components/drafts/DiscardDraftDialog';
import { RefusalNotice } from '@/components/drafts/RefusalNotice';
import {
  Button,
  ErrorNotice,
  Header,
  IconButton,
  navigateBack,
  Notice,
  Screen,
  Text,
  useAsyncAction,
} from '@/components/ui';
import { useCaseStore, useDraftStore } from '@/store';
import { type Draft, MAX_PAGE_COUNT } from '@/store/drafts/draft';

import { AddPageButtons } from './AddPageButtons';
import { EmptyPages } from './EmptyPages';
import { PageGrid } from './PageGrid';
import { openCamera, openDetails, showSubmittedDraft } from './routes';
import { usePageImport } from './usePageImport';

export function PageReview({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { id, pages, values } = draft;
  const pageImport = usePageImport(draft);
  const isPersisted = useDraftStore((state) => id in state.draftsById);
  const caseView = useCaseStore((state) => state.casesById[id]);
  const submitDraft = useDraftStore((state) => state.submitDraft);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const sourceProps = { pageImport, onOpenCamera: () => openCamera(id) };

  const submission = useAsyncAction(async () => {
    await submitDraft(id, null);
    showSubmittedDraft(draft);
  });

  const discardButton = isPersisted && (
    <IconButton
      icon="trash-2"
      label={t(values ? 'drafts.discard.label' : 'drafts.discardRescan.label')}
      onPress={() => setIsDiscardOpen(true)}
    />
  );
  const rescanAction = caseView?.handover ? 'drafts.rescan.attach' : 'details.submit';
  const footer = pages.length > 0 && caseView?.status !== 'closed' && (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={t(values ? 'common.continue' : rescanAction)}
        isDisabled={pageImport.isPending}
        isLoading={submission.isPending}
        onPress={values ? () => openDetails(id) : submission.run}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('scan.pages.title')} action={discardButton} />}
      footer={footer}
    >
      {pages.length === 0 ? (
        <EmptyPages {...sourceProps} />
      ) : (
        <>
          <RefusalNotice draft={draft} />
          <Text color="textMuted">{t('scan.pages.explanation', { count: pages.length })}</Text>
          <PageGrid draft={draft} />
          {pages.length < MAX_PAGE_COUNT ? (
            <AddPageButtons {...sourceProps} />
          ) : (
            <Notice message={t('scan.pages.limitReached')} />
          )}
          <Notice message={t('scan.secondDismissal')} />
        </>
      )}
      <DiscardDraftDialog
        draft={draft}
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        onDiscarded={navigateBack}
      />
    </Screen>
  );
}
