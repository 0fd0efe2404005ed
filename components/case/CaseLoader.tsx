import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { Button, ErrorState, Header, Screen, StatusView, useAsyncAction } from '@/components/ui';
import { useCase } from '@/store/useCase';

import { CaseSkeleton } from './CaseSkeleton';

// A malformed id in a link is rejected with 422.
const MISSING_CASE_STATUSES = [403, 404, 422];

interface CaseLoaderProps {
  caseId: string;
  children: (caseView: CaseView) => ReactNode;
}

/** Refetches a case. Renders its screen from the cache at once, or else a loading, error or missing screen. */
export function CaseLoader({ caseId, children }: CaseLoaderProps) {
  const { t } = useTranslation();
  const { caseView, error, reloadCase } = useCase(caseId);
  const retry = useAsyncAction(reloadCase);
  if (caseView) return children(caseView);

  const isMissing = MISSING_CASE_STATUSES.includes(error?.status ?? 0);
  return (
    <Screen header={<Header />}>
      {!error && <CaseSkeleton />}
      {error && !isMissing && (
        <ErrorState error={error} onRetry={retry.run} isRetrying={retry.isPending} />
      )}
      {isMissing && (
        <StatusView
          icon="file"
          tone="neutral"
          title={t('caseScreen.missingTitle')}
          message={t('caseScreen.missingMessage')}
        >
          <Button
            label={t('caseScreen.toOverview')}
            variant="text"
            onPress={() => router.dismissTo('/')}
          />
        </StatusView>
      )}
    </Screen>
  );
}
