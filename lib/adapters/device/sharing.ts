import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { LocalFile, Sharing } from '../types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile({ uri, name, mimeType }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: name });
}

/** Android's share sheet lists apps that send a file, and viewers answer a different intent. */
async function viewFile(file: LocalFile): Promise<void> {
  if (Platform.OS === 'ios') return shareFile(file);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app displays this type.
    await shareFile(file);
  }
}

export const sharing: Sharing = { shareFile, viewFile };
