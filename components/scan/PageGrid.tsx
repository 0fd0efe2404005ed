import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';

import {
  ConfirmDialog,
  ErrorNotice,
  spacing,
  useAsyncAction,
  useIsLargeText,
} from '@/components/ui';
import { useDraftStore } from '@/store';
import type { Draft, DraftPage } from '@/store/drafts/draft';

import { PageMenu } from './PageMenu';
import { PageTile } from './PageTile';

export function PageGrid({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const isSingleColumn = useIsLargeText() || draft.pages.length === 1;
  const setPages = useDraftStore((state) => state.setPages);
  const saving = useAsyncAction((pages: DraftPage[]) => setPages(draft.id, pages));
  const [menuPage, setMenuPage] = useState<DraftPage | null>(null);
  const [pageIdToRemove, setPageIdToRemove] = useState<string | null>(null);
  const refusedPageId = draft.status.kind === 'refused' ? draft.status.pageId : undefined;

  function removePage() {
    setPageIdToRemove(null);
    void saving.run(draft.pages.filter(({ id }) => id !== pageIdToRemove));
  }

  return (
    <>
      <ErrorNotice error={saving.error} />
      <Sortable.Grid
        data={draft.pages}
        columns={isSingleColumn ? 1 : 2}
        rowGap={spacing.md}
        columnGap={spacing.md}
        customHandle
        activeItemScale={1.04}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && saving.run(data)}
        renderItem={({ item, index }) => (
          <PageTile
            draftId={draft.id}
            page={item}
            pageNumber={index + 1}
            aspectRatio={isSingleColumn ? 1.1 : 0.82}
            isRefused={item.id === refusedPageId}
            onOpenMenu={() => setMenuPage(item)}
          />
        )}
      />
      {menuPage && (
        <PageMenu
          draft={draft}
          page={menuPage}
          onReorder={saving.run}
          onRemove={() => setPageIdToRemove(menuPage.id)}
          onClose={() => setMenuPage(null)}
        />
      )}
      <ConfirmDialog
        isOpen={pageIdToRemove !== null}
        title={t('scan.pages.removeTitle')}
        message={t('scan.pages.removeMessage')}
        confirmLabel={t('scan.pages.remove')}
        isDestructive
        onConfirm={removePage}
        onCancel={() => setPageIdToRemove(null)}
      />
    </>
  );
}
