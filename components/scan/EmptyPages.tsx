import { useTranslation } from 'react-i18next';

import { LetterIllustration, ListGroup, ListRow, StatusView } from '@/components/ui';

import type { PageImport } from './usePageImport';

interface EmptyPagesProps {
  pageImport: PageImport;
  onOpenCamera: () => void;
}

export function EmptyPages({ pageImport, onOpenCamera }: EmptyPagesProps) {
  const { t } = useTranslation();
  return (
    <>
      <StatusView
        illustration={<LetterIllustration width={128} />}
        title={t('scan.empty.title')}
        message={t('scan.empty.message')}
      />
      <ListGroup>
        <ListRow
          icon="image"
          tone="primary"
          title={t('scan.chooseFromGallery')}
          isLoading={pageImport.isPending}
          onPress={pageImport.importFromGallery}
        />
        <ListRow
          icon="file-text"
          tone="primary"
          title={t('scan.choosePdf')}
          onPress={pageImport.importDocument}
        />
        <ListRow icon="camera" tone="primary" title={t('scan.useCamera')} onPress={onOpenCamera} />
      </ListGroup>
    </>
  );
}
