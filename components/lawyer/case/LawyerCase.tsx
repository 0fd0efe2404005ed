import { useEffect } from 'react';

import { CaseLoader } from '@/components/case/CaseLoader';
import { CaseSkeleton } from '@/components/case/CaseSkeleton';
import type { CaseTab } from '@/components/case/routes';
import { ErrorState, Header, Screen, useAsyncAction } from '@/components/ui';
import { useCaseStore, useFirmCaseStore } from '@/store';

import { ConflictCheck } from './ConflictCheck';
import { FirmCaseTabs } from './FirmCaseTabs';
import { DeclinedCase, MissingCase } from './UnavailableCase';

/** The lawyer's case screen. The file loads only after the firm has ruled out a conflict of interest. */
export function LawyerCase({ caseId, tab }: { caseId: string; tab: CaseTab }) {
  const { firmCase, error } = useFirmCaseStore((state) => state.entriesById[caseId]) ?? {};
  const loadFirmCase = useFirmCaseStore((state) => state.loadFirmCase);
  const isFileCached = useCaseStore((state) => caseId in state.casesById);
  const retry = useAsyncAction(() => loadFirmCase(caseId));

  useEffect(() => {
    void loadFirmCase(caseId);
  }, [caseId, loadFirmCase]);

  if (error && !error.isTransient) return <MissingCase caseId={caseId} error={error} />;
  if (isFileCached || firmCase?.conflictClearedAt) {
    return (
      <CaseLoader caseId={caseId}>
        {(caseView) => <FirmCaseTabs caseView={caseView} tab={tab} />}
      </CaseLoader>
    );
  }
  if (firmCase?.status === 'accepted') return <ConflictCheck firmCase={firmCase} />;
  if (firmCase) return <DeclinedCase firmCase={firmCase} />;
  return (
    <Screen header={<Header />}>
      {error ? (
        <ErrorState error={error} onRetry={retry.run} isRetrying={retry.isPending} />
      ) : (
        <CaseSkeleton />
      )}
    </Screen>
  );
}
