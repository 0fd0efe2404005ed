import { useTranslation } from 'react-i18next';

import { CaseSkeleton } from '@/components/case/CaseSkeleton';
import { EmptyHome } from '@/components/home/EmptyHome';
import { FinishedCaseList } from '@/components/home/FinishedCaseList';
import { OpenCaseList } from '@/components/home/OpenCaseList';
import { ScanButtons } from '@/components/home/ScanButtons';
import { CaseReminderPrompt } from '@/components/reminders/CaseReminderPrompt';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { DraftSteps } from '@/components/steps/DraftSteps';
import { NextSteps } from '@/components/steps/NextSteps';
import {
  ErrorNotice,
  ErrorState,
  LogoHeader,
  Screen,
  StatusView,
  useAsyncAction,
} from '@/components/ui';
import { isCaseFinished, sortCasesByUrgency } from '@/lib/cases';
import { useCaseStore, useConnectionStore, useTodayStore } from '@/store';
import { useNewCaseDrafts } from '@/store/drafts/hooks';

export default function HomeScreen() {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const { casesById, isListLoaded, listError, loadCases } = useCaseStore((state) => state);
  const retry = useAsyncAction(loadCases);

  const drafts = useNewCaseDrafts();
  const cases = sortCasesByUrgency(Object.values(casesById), today).filter(
    ({ id }) => !drafts.some((draft) => draft.id === id),
  );
  const openCases = cases.filter((caseView) => !isCaseFinished(caseView));
  const [mostUrgentCase] = openCases;
  const hasContent = cases.length > 0 || drafts.length > 0;
  const hasOpenContent = openCases.length > 0 || drafts.length > 0;
  const isEmpty = isListLoaded && !hasContent;
  const isUnloaded = !isListLoaded && !hasContent;

  return (
    <Screen
      header={<LogoHeader action={<SettingsButton />} />}
      footer={<ScanButtons isMainAction={isEmpty} />}
      isFooterRaised={hasOpenContent}
      onRefresh={loadCases}
    >
      {isUnloaded && !listError && <CaseSkeleton />}
      {isUnloaded && listError && (
        <ErrorState error={listError} onRetry={retry.run} isRetrying={retry.isPending} />
      )}
      {!isUnloaded && isOnline && <ErrorNotice error={listError} onRetry={retry.run} />}
      {isEmpty && <EmptyHome />}
      {hasContent && !hasOpenContent && (
        <StatusView icon="check" title={t('home.noOpenTitle')} message={t('home.noOpenMessage')} />
      )}
      <OpenCaseList drafts={drafts} cases={openCases} />
      {mostUrgentCase && <CaseReminderPrompt caseView={mostUrgentCase} />}
      {mostUrgentCase && (
        <NextSteps
          key={mostUrgentCase.id}
          caseView={mostUrgentCase}
          hasCaseName={openCases.length + drafts.length > 1}
        />
      )}
      {!mostUrgentCase && drafts[0] && <DraftSteps draft={drafts[0]} />}
      <FinishedCaseList cases={cases.filter(isCaseFinished)} />
    </Screen>
  );
}
