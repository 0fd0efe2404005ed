import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAttachmentPath } from '@/api/filePaths';
import type { AttachmentInfo } from '@/api/generated';
import { AuthenticatedImage } from '@/components/documents/AuthenticatedImage';
import { getFileTypeName, isImageType } from '@/components/documents/fileTypes';
import { useOpenAttachment } from '@/components/documents/useOpenAttachment';
import { radius, spacing, Touchable, useTheme } from '@/components/ui';
import { formatFileSize } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import { FileLabel } from './FileLabel';

interface MessageAttachmentProps {
  attachment: AttachmentInfo;
  isOwn: boolean;
}

export function MessageAttachment({ attachment, isOwn }: MessageAttachmentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const { openAttachment, isOpening } = useOpenAttachment(attachment);
  const { id, caseId, fileName, mime, sizeBytes } = attachment;
  return (
    <Touchable
      aria-label={t('documents.open', { name: fileName })}
      aria-busy={isOpening}
      onPress={openAttachment}
      style={styles.attachment}
    >
      {isImageType(mime) && (
        <AuthenticatedImage
          path={getAttachmentPath(caseId, id, 'thumbnail')}
          contentPosition="top"
          style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
        />
      )}
      <FileLabel
        name={fileName}
        mimeType={mime}
        details={`${getFileTypeName(mime)} · ${formatFileSize(sizeBytes, language)}`}
        isOwn={isOwn}
        isLoading={isOpening}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  attachment: { gap: spacing.sm },
  thumbnail: { minWidth: 190, height: 160, marginTop: spacing.xs, borderRadius: radius.tile },
});
