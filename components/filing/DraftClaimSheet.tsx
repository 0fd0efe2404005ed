import { useTranslation } from 'react-i18next';

import { useEditDraft } from '@/components/drafts/useEditDraft';
import { Button, ErrorNotice, Notice, Sheet, Text, useAsyncAction } from '@/components/ui';
import { type Answers, createAnswersSchema, getReceivedDateOptions } from '@/lib/answers';
import { useDraftStore, useTodayStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

import { openFiling } from './routes';

interface DraftClaimSheetProps {
  draft: Draft;
  isOpen: boolean;
  onClose: () => void;
}

/** Leads from a draft to the claim, which needs the answers on the server but none of the pages. */
export function DraftClaimSheet({ draft, isOpen, onClose }: DraftClaimSheetProps) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const storeAnswers = useDraftStore((state) => state.storeAnswers);
  const editDraft = useEditDraft(draft);
  const answers = createAnswersSchema(getReceivedDateOptions(today)).safeParse(draft.values).data;
  const topic = answers ? 'complete' : 'incomplete';

  const openClaim = useAsyncAction(async (validAnswers: Answers) => {
    await storeAnswers(draft.id, validAnswers);
    onClose();
    openFiling(draft.id);
  });

  function completeAnswers() {
    onClose();
    editDraft();
  }

  return (
    <Sheet title={t('filing.fileYourself')} isOpen={isOpen} onClose={onClose}>
      <Text color="textMuted">{t(`filing.draft.${topic}.message`)}</Text>
      <ErrorNotice error={openClaim.error} />
      <Button
        label={t(`filing.draft.${topic}.action`)}
        isLoading={openClaim.isPending}
        onPress={answers ? () => openClaim.run(answers) : completeAnswers}
      />
      <Notice icon="map-pin" message={t('filing.courtOfficeFallback')} />
    </Sheet>
  );
}
