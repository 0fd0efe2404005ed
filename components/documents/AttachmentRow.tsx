import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttachmentInfo, CaseView } from '@/api/generated';
import { getAuthorName, useOwnId } from '@/components/chat/parties';
import { ActionDialog, IconButton, ListRow } from '@/components/ui';
import { formatDate, formatFileSize } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useDocumentStore } from '@/store';

import { getFileIcon } from './fileTypes';
import { useOpenAttachment } from './useOpenAttachment';

interface AttachmentRowProps {
  caseView: CaseView;
  attachment: AttachmentInfo;
}

export function AttachmentRow({ caseView, attachment }: AttachmentRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openAttachment, isOpening } = useOpenAttachment(attachment);
  const { uploaderId, uploaderRole, uploaderName, createdAt, sizeBytes } = attachment;
  const isOwn = useOwnId() === uploaderId;
  const isRemovable = !caseView.handover?.acceptedAt;
  const details = [
    isOwn ? t('chat.you') : getAuthorName(t, caseView, uploaderRole, uploaderName),
    formatDate(createdAt, language, 'short'),
    formatFileSize(sizeBytes, language),
  ];

  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <ListRow
          icon={getFileIcon(attachment.mime)}
          tone="primary"
          title={attachment.fileName}
          isTitleTruncated
          subtitle={details.join(' · ')}
          hasChevron={!isRemovable}
          isLoading={isOpening}
          onPress={openAttachment}
        />
      </View>
      {isRemovable && <RemoveButton attachment={attachment} />}
    </View>
  );
}

function RemoveButton({ attachment: { id, caseId, fileName } }: { attachment: AttachmentInfo }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAttachment = useDocumentStore((state) => state.deleteAttachment);
  return (
    <View style={styles.remove}>
      <IconButton
        icon="trash-2"
        label={t('documents.remove', { name: fileName })}
        onPress={() => setIsConfirming(true)}
      />
      <ActionDialog
        isOpen={isConfirming}
        isDestructive
        title={t('documents.removeTitle')}
        message={t('documents.removeMessage', { name: fileName })}
        confirmLabel={t('documents.removeConfirm')}
        onConfirm={() => deleteAttachment(caseId, id)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  file: { flex: 1 },
  remove: { marginRight: -10 },
});
