import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ACCOUNT_EXPORT_PATH } from '@/api/filePaths';
import { type ExportSize, getExportSize } from '@/api/generated';
import { useAsyncAction } from '@/components/ui';
import { useAccountStores, useTodayStore } from '@/store';
import { shareServerFile } from '@/store/fileSharing';

/** Loads the export's size, and downloads and shares the export. Leaving the screen cancels it. */
export function useAccountExport() {
  const { scope } = useAccountStores();
  const today = useTodayStore((state) => state.today);
  const [size, setSize] = useState<ExportSize | null>(null);
  const [receivedBytes, setReceivedBytes] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  const cancelDownload = () => abortControllerRef.current?.abort();

  const measurement = useAsyncAction(async () => {
    setSize((await getExportSize({ client: scope.api.client })).data);
  });

  const download = useAsyncAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const name = `Dreiwochen ${today}.zip`;
    const file = { path: ACCOUNT_EXPORT_PATH, name, mimeType: 'application/zip' };
    setReceivedBytes(0);
    try {
      await shareServerFile(scope, file, { signal, onProgress: setReceivedBytes });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  const measureOnce = useEffectEvent(() => void measurement.run());
  useEffect(() => {
    measureOnce();
    return cancelDownload;
  }, []);

  return { size, measurement, download, receivedBytes, cancelDownload };
}
