import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusSummary } from '@/components/analysing/StatusSummary';
import { DeadlineBanner } from '@/components/case/DeadlineBanner';
import { DraftFilingOffer } from '@/components/filing/DraftFilingOffer';
import { DraftSteps } from '@/components/steps/DraftSteps';
import { DraftCalendarNotice } from '@/components/steps/OutdatedCalendarNotice';
import { Button, ErrorNotice, Header, navigateBack, Screen } from '@/components/ui';
import { useConnectionStore, useDraftStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

import { DiscardDraftDialog } from './DiscardDraftDialog';
import { RefusalNotice } from './RefusalNotice';
import type { DraftPhase } from './useDraftPhase';
import { useEditDraft } from './useEditDraft';

const SUMMARY_ICONS = {
  editing: { icon: 'edit-3', tone: 'primary' },
  waiting: { icon: 'upload-cloud', tone: 'primary' },
  refused: { icon: 'alert-circle', tone: 'danger' },
} as const;

interface DraftScreenProps {
  draft: Draft;
  phase: Exclude<DraftPhase, 'uploading'>;
}

/** The screen of a new case until the server has acknowledged its upload. */
export function DraftScreen({ draft, phase }: DraftScreenProps) {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const upload = useDraftStore((state) => state.uploadsById[draft.id]);
  const editDraft = useEditDraft(draft);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const isWaiting = phase === 'waiting';
  const footer = (
    <>
      <Button
        label={isWaiting ? t('drafts.edit') : t(`drafts.${phase}.action`)}
        variant={isWaiting ? 'secondary' : 'primary'}
        onPress={editDraft}
      />
      <Button
        label={t('drafts.discard.label')}
        variant="dangerText"
        onPress={() => setIsDiscardOpen(true)}
      />
    </>
  );

  return (
    <Screen header={<Header leading="close" />} footer={footer} isFooterRaised>
      <StatusSummary
        {...SUMMARY_ICONS[phase]}
        title={t(`drafts.${phase}.title`)}
        message={t(`drafts.${phase}.message`)}
      />
      <RefusalNotice draft={draft} />
      {isWaiting && isOnline && <ErrorNotice error={upload?.errorCode} />}
      {draft.deadlineDate && <DeadlineBanner deadlineDate={draft.deadlineDate} />}
      <DraftFilingOffer draft={draft} />
      <DraftCalendarNotice draft={draft} />
      <DraftSteps draft={draft} />
      <DiscardDraftDialog
        draft={draft}
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        onDiscarded={navigateBack}
      />
    </Screen>
  );
}
