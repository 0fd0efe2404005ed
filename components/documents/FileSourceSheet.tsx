import { lightFormat } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction, useToast } from '@/components/ui';
import type { LocalFile } from '@/lib/adapters/types';
import { type AttachmentSource, pickAttachment } from '@/lib/attachmentPicking';
import { translateError } from '@/locales/translateError';

interface FileSourceSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  onPick: (file: LocalFile) => void;
  /** The name of a photo, without an extension. */
  photoName?: string;
  /** Adds the lawyer's action to request a document. */
  onRequestDocument?: () => void;
}

export function FileSourceSheet(props: FileSourceSheetProps) {
  const { onPick, photoName, onRequestDocument, ...sheetProps } = props;
  const { t } = useTranslation();
  const showToast = useToast();

  async function pickFrom(source: AttachmentSource): Promise<void> {
    try {
      const defaultName = `${t('documents.photoName')} ${lightFormat(new Date(), 'yyyy-MM-dd HH.mm')}`;
      const file = await pickAttachment(source, photoName ?? defaultName);
      if (file) onPick(file);
    } catch (error) {
      showToast(translateError(t, error), 'error');
    }
  }

  const actions: SheetAction[] = [
    { icon: 'camera', label: t('documents.source.camera'), onPress: () => pickFrom('camera') },
    { icon: 'image', label: t('documents.source.gallery'), onPress: () => pickFrom('gallery') },
    {
      icon: 'file-text',
      label: t('documents.source.files'),
      description: t('documents.source.filesHint'),
      onPress: () => pickFrom('files'),
    },
  ];
  if (onRequestDocument) {
    actions.push({
      icon: 'file-plus',
      label: t('documents.request.action'),
      description: t('documents.request.actionHint'),
      onPress: onRequestDocument,
    });
  }
  return <ActionSheet {...sheetProps} actions={actions} />;
}
