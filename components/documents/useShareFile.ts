import { useTranslation } from 'react-i18next';

import { useAsyncAction, useToast } from '@/components/ui';
import { translateError } from '@/locales/translateError';
import { useAccountStores } from '@/store';
import { type FileAction, shareServerFile } from '@/store/fileSharing';

/** `run` downloads a file and hands it to the share sheet or a viewer. */
export function useShareFile(action?: FileAction) {
  const { t } = useTranslation();
  const { scope } = useAccountStores();
  const showToast = useToast();

  return useAsyncAction(async (path: string, name: string, mimeType: string) => {
    try {
      await shareServerFile(scope, { path, name, mimeType }, { action });
    } catch (error) {
      showToast(translateError(t, error), 'error');
    }
  });
}
