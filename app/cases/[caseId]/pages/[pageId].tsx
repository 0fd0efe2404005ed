import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getPagePath } from '@/api/filePaths';
import { ImageScreen } from '@/components/documents/ImageScreen';
import { PageStepper } from '@/components/documents/PageStepper';
import { useCaseStore } from '@/store';

export default function PageScreen() {
  const { t } = useTranslation();
  const { caseId, pageId } = useLocalSearchParams<{ caseId: string; pageId: string }>();
  const pages = useCaseStore((state) => state.casesById[caseId]?.pages) ?? [];
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  const page = pages[pageIndex];
  if (!page) return <Redirect href="/" />;

  return (
    <ImageScreen
      path={getPagePath(caseId, pageId)}
      title={t('documents.letter')}
      file={{ name: `${t('documents.letter')} ${pageIndex + 1}.jpg`, mimeType: 'image/jpeg' }}
      size={page}
      rotation={page.rotation}
      footer={
        pages.length > 1 && (
          <PageStepper
            pageIndex={pageIndex}
            pageCount={pages.length}
            onChange={(index) => router.setParams({ pageId: pages[index]?.id })}
          />
        )
      }
    />
  );
}
