import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getAttachmentPath } from '@/api/filePaths';
import { useInitialLoad } from '@/components/chat/useInitialLoad';
import { ImageScreen } from '@/components/documents/ImageScreen';
import { useCaseStore, useDocumentStore } from '@/store';

export default function AttachmentScreen() {
  const { t } = useTranslation();
  const { caseId, attachmentId } = useLocalSearchParams<{ caseId: string; attachmentId: string }>();
  const hasCase = useCaseStore((state) => caseId in state.casesById);
  const attachment = useDocumentStore((state) =>
    state.documentsByCaseId[caseId]?.attachments.find(({ id }) => id === attachmentId),
  );
  const loadDocuments = useDocumentStore((state) => state.loadDocuments);
  useInitialLoad(loadDocuments, caseId);
  if (!hasCase) return <Redirect href="/" />;

  return (
    <ImageScreen
      path={getAttachmentPath(caseId, attachmentId)}
      title={attachment?.fileName ?? t('documents.photoName')}
      file={attachment && { name: attachment.fileName, mimeType: attachment.mime }}
    />
  );
}
