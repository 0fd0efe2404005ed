import type { DownloadOptions, LocalFile, Sharing } from '@/lib/adapters/types';
import { trackSystemActivity } from '@/lib/systemActivity';

import type { AccountScope } from './accountScope';

// On Android the sheet can close before the receiving app has opened the file.
const DELETION_DELAY_MS = 60_000;

export type FileAction = keyof Sharing;

interface ServerFile {
  path: string;
  name: string;
  mimeType: string;
}

/** Hands a download to the share sheet or a viewer, and then deletes it. */
export async function shareDownload(
  scope: AccountScope,
  file: LocalFile,
  action: FileAction = 'shareFile',
): Promise<void> {
  const { files, sharing } = scope.adapters;
  try {
    if (scope.isActive()) await trackSystemActivity(sharing[action](file));
  } finally {
    setTimeout(() => void files.deleteDownload(file.uri), DELETION_DELAY_MS);
  }
}

/** Downloads the file, hands it to the share sheet or a viewer, and then deletes the phone's copy. */
export async function shareServerFile(
  scope: AccountScope,
  { path, name, mimeType }: ServerFile,
  { action, ...options }: DownloadOptions & { action?: FileAction } = {},
): Promise<void> {
  const uri = await scope.api.downloadFile(path, name, options);
  await shareDownload(scope, { uri, name, mimeType }, action);
}
