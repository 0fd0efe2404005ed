import { useTranslation } from 'react-i18next';

import { useAsyncAction, useToast } from '@/components/ui';
import {
  pickDocuments,
  type PickedFile,
  pickImages,
  prepareFile,
  takePendingImages,
} from '@/lib/filePicking';
import { translateError } from '@/locales/translateError';
import { useDraftStore } from '@/store';
import { type Draft, MAX_PAGE_COUNT } from '@/store/drafts/draft';

export interface PageImport {
  /** `onAdded` runs if at least one page was saved. Failures are shown as a toast. */
  importFiles(getFiles: () => Promise<PickedFile[]>, onAdded?: () => void): void;
  importFromGallery(): void;
  importDocument(): void;
  isPending: boolean;
}

interface PageImportOptions {
  replacedPageId?: string;
  /** Runs after a page from the gallery or the file browser was saved. */
  onPicked?: () => void;
}

export function usePageImport(
  draft: Draft,
  { replacedPageId, onPicked }: PageImportOptions = {},
): PageImport {
  const { t } = useTranslation();
  const showToast = useToast();
  const addPage = useDraftStore((state) => state.addPage);
  const freePageCount = replacedPageId ? 1 : MAX_PAGE_COUNT - draft.pages.length;
  const showError = (error: unknown) => showToast(translateError(t, error), 'error');

  const { run, isPending } = useAsyncAction<Parameters<PageImport['importFiles']>>(
    async (getFiles, onAdded) => {
      const files = (await getFiles().catch(showError)) ?? [];
      // Not every gallery enforces the selection limit.
      if (files.length > freePageCount) showError('page_limit_reached');
      let addedCount = 0;
      for (const file of files.slice(0, freePageCount)) {
        try {
          await addPage(draft.id, await prepareFile(file), replacedPageId);
          addedCount += 1;
        } catch (error) {
          showError(error);
        }
      }
      if (addedCount > 0) onAdded?.();
    },
  );

  async function pickFromGallery(): Promise<PickedFile[]> {
    const pendingImages = await takePendingImages();
    return pendingImages.length > 0 ? pendingImages : pickImages(freePageCount);
  }

  return {
    importFiles: run,
    importFromGallery: () => run(pickFromGallery, onPicked),
    importDocument: () => run(pickDocuments, onPicked),
    isPending,
  };
}
