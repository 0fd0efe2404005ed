type FileVariant = 'full' | 'thumbnail';

export function getPagePath(caseId: string, pageId: string, variant: FileVariant = 'full'): string {
  return `/cases/${caseId}/pages/${pageId}?variant=${variant}`;
}

export function getAttachmentPath(
  caseId: string,
  attachmentId: string,
  variant: FileVariant = 'full',
): string {
  return `/cases/${caseId}/attachments/${attachmentId}?variant=${variant}`;
}
