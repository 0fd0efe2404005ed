import { useTranslation } from 'react-i18next';

import { useAsyncAction, useToast } from '@/components/ui';
import { translateError } from '@/locales/translateError';
import { useAccountStores } from '@/store';
import { shareServerFile } from '@/store/fileSharing';

/** `run` downloads a file and hands it to the system's sheet, which can open, save or send it. */
export function useShareFile() {
  const { t } = useTranslation();
  const { scope } = useAccountStores();
  const showToast = useToast();

  return useAsyncAction(async (path: string, name: string, mimeType: string) => {
    try {
      await shareServerFile(scope, { path, name, mimeType });
    } catch (error) {
      showToast(translateError(t, error), 'error');
    }
  });
}
