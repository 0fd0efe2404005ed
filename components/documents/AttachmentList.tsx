import { useTranslation } from 'react-i18next';

import type { CaseView, ChatMessage } from '@/api/generated';
import { useOwnRole } from '@/components/chat/parties';
import { ListGroup, ListRow } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import type { CaseDocuments } from '@/store/documents';

import { AttachmentRow } from './AttachmentRow';
import { UploadRow } from './UploadRow';
import { useCaseUploads } from './useCaseUploads';

interface AttachmentListProps {
  caseView: CaseView;
  documents: CaseDocuments;
}

/** Open requests first, then running and failed uploads, then the stored files. */
export function AttachmentList({ caseView, documents }: AttachmentListProps) {
  const { t } = useTranslation();
  const isClient = useOwnRole() === 'employee';
  const isClosed = caseView.status === 'closed';
  const { outgoingMessages, answerRequest, sourceSheet } = useCaseUploads(caseView.id);

  const uploads = outgoingMessages.filter(({ file, kind }) => file || kind === 'document_request');
  const openRequests = documents.openRequests.filter(
    ({ id }) =>
      !isClosed && !uploads.some((upload) => [upload.id, upload.answeredRequestId].includes(id)),
  );
  const attachments = documents.attachments.filter(
    ({ id }) => !uploads.some((upload) => upload.id === id),
  );
  const emptyText = t(isClient ? 'documents.emptyForClient' : 'documents.emptyForFirm');

  return (
    <>
      <ListGroup>
        {openRequests.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            onAnswer={isClient ? answerRequest : undefined}
          />
        ))}
        {uploads.map((message) => (
          <UploadRow key={message.id} message={message} />
        ))}
        {attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} caseView={caseView} attachment={attachment} />
        ))}
        {openRequests.length + uploads.length + attachments.length === 0 && (
          <ListRow
            icon="paperclip"
            title={t('documents.emptyTitle')}
            subtitle={isClosed ? undefined : emptyText}
          />
        )}
      </ListGroup>
      {sourceSheet}
    </>
  );
}

interface RequestRowProps {
  request: ChatMessage;
  onAnswer?: (request: ChatMessage) => void;
}

function RequestRow({ request, onAnswer }: RequestRowProps) {
  const { t } = useTranslation();
  const date = formatDate(request.sentAt, useLanguage(), 'short');
  return (
    <ListRow
      icon="file-plus"
      tone="issue"
      title={request.body}
      subtitle={
        onAnswer
          ? t('documents.request.requestedByFirm')
          : t('documents.request.requestedOn', { date })
      }
      badge={{ label: t('documents.request.isOpen'), tone: 'issue' }}
      hasChevron={false}
      onPress={onAnswer && (() => onAnswer(request))}
    />
  );
}
