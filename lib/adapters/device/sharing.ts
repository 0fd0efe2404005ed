import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
