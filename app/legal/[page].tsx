import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalText } from '@/components/legal/LegalText';
import { LEGAL_PAGES } from '@/components/legal/pages';
import { ErrorState, Header, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { useLanguage } from '@/locales/useLanguage';
import { useApi, useLegalStore } from '@/store';

export default function LegalPageScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { client } = useApi();
  const parameters = useLocalSearchParams<{ page: string }>();
  const { documents, error, loadDocuments } = useLegalStore((state) => state);

  useEffect(() => void loadDocuments(client), [client, loadDocuments]);

  const page = LEGAL_PAGES.find((name) => name === parameters.page);
  if (!page) return <Redirect href="/legal" />;
  return (
    <Screen header={<Header title={t(`auth.${page}`)} />}>
      {documents && <LegalText document={documents[language][page]} />}
      {!documents && error && <ErrorState error={error} onRetry={() => loadDocuments(client)} />}
      {!documents && !error && (
        <SkeletonGroup>
          <Skeleton height={96} borderRadius={16} />
          <Skeleton width="55%" height={22} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
