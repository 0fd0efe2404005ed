import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { useInitialLoad } from '@/components/chat/useInitialLoad';
import { ErrorNotice, ScreenBody, Section, SkeletonGroup, SkeletonRows } from '@/components/ui';
import { useDocumentStore } from '@/store';

import { AddDocumentButton } from './AddDocumentButton';
import { AttachmentList } from './AttachmentList';
import { PageGrid } from './PageGrid';

/** It must be a direct child of a `ScreenFrame`. */
export function DocumentsTab({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const documents = useDocumentStore((state) => state.documentsByCaseId[caseView.id]);
  const loadDocuments = useDocumentStore((state) => state.loadDocuments);
  const load = useInitialLoad(loadDocuments, caseView.id);
  const isClosed = caseView.status === 'closed';

  return (
    <ScreenBody
      isFooterRaised
      onRefresh={load.retry}
      footer={documents && !isClosed && <AddDocumentButton caseView={caseView} />}
    >
      {caseView.pages.length > 0 && (
        <Section title={t('documents.letter')}>
          <PageGrid caseView={caseView} />
        </Section>
      )}
      <Section title={t('documents.attachments')}>
        {documents && <AttachmentList caseView={caseView} documents={documents} />}
        {!documents && <ErrorNotice error={load.error} onRetry={load.retry} />}
        {!documents && !load.error && (
          <SkeletonGroup>
            <SkeletonRows rowCount={2} />
          </SkeletonGroup>
        )}
      </Section>
    </ScreenBody>
  );
}
