import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';
import type { Draft, DraftPage } from '@/store/drafts/draft';

import { openCamera, openPageEditor } from './routes';

interface PageMenuProps {
  draft: Draft;
  page: DraftPage;
  onReorder: (pages: DraftPage[]) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Everything that can be done to a page, including reordering without a drag. */
export function PageMenu({ draft, page, onReorder, onRemove, onClose }: PageMenuProps) {
  const { t } = useTranslation();
  const index = draft.pages.findIndex(({ id }) => id === page.id);

  function movePage(newIndex: number) {
    const pages = draft.pages.filter(({ id }) => id !== page.id);
    pages.splice(newIndex, 0, page);
    onReorder(pages);
  }

  const actions: (SheetAction | false)[] = [
    page.kind === 'image' && {
      label: t('scan.crop.title'),
      icon: 'crop',
      onPress: () => openPageEditor(draft.id, page.id),
    },
    { label: t('scan.pages.retake'), icon: 'camera', onPress: () => openCamera(draft.id, page.id) },
    index > 0 && {
      label: t('scan.pages.moveEarlier'),
      icon: 'arrow-left',
      onPress: () => movePage(index - 1),
    },
    index < draft.pages.length - 1 && {
      label: t('scan.pages.moveLater'),
      icon: 'arrow-right',
      onPress: () => movePage(index + 1),
    },
    { label: t('scan.pages.remove'), icon: 'trash-2', isDestructive: true, onPress: onRemove },
  ];

  return (
    <ActionSheet
      isOpen
      title={t('scan.page', { pageNumber: index + 1 })}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
