import { useTranslation } from 'react-i18next';

import { useAsyncAction, useToast } from '@/components/ui';
import { useAdapters } from '@/lib/adapters/context';
import { translateError } from '@/locales/translateError';
import { useApi } from '@/store';

/** `run` downloads a file and hands it to the system's sheet, which can open, save or send it. */
export function useShareFile() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const api = useApi();
  const showToast = useToast();

  return useAsyncAction(async (path: string, name: string, mimeType: string) => {
    try {
      await sharing.shareFile({ uri: await api.downloadFile(path, name), name, mimeType });
    } catch (error) {
      showToast(translateError(t, error), 'error');
    }
  });
}
