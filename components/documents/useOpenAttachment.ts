import { router } from 'expo-router';

import { getAttachmentPath } from '@/api/filePaths';
import type { AttachmentInfo } from '@/api/generated';

import { isImageType } from './fileTypes';
import { useShareFile } from './useShareFile';

/** An image opens in the viewer, and a PDF through the system. */
export function useOpenAttachment({ id, caseId, fileName, mime }: AttachmentInfo) {
  const share = useShareFile('viewFile');

  function openAttachment(): void {
    if (isImageType(mime)) router.navigate(`/cases/${caseId}/attachments/${id}`);
    else void share.run(getAttachmentPath(caseId, id), fileName, mime);
  }

  return { openAttachment, isOpening: share.isPending };
}
