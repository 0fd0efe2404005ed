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

export const ACCOUNT_EXPORT_PATH = '/account/export';

export function getCaseSummaryPath(caseId: string): string {
  return `/cases/${caseId}/summary`;
}

export function getCaseExportPath(caseId: string): string {
  return `/cases/${caseId}/export`;
}
