import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaseClosing, CaseView } from '@/api/generated';
import {
  Button,
  Card,
  Checkbox,
  ErrorNotice,
  FieldMessage,
  Notice,
  Sheet,
  Text,
  useAsyncAction,
  useToast,
} from '@/components/ui';
import { isDeadlineRunning } from '@/lib/cases';
import { useCaseStore, useFirmCaseStore, useTodayStore } from '@/store';

type Outcome = CaseClosing['outcome'];

const OUTCOMES: Outcome[] = ['settled', 'court', 'withdrawn', 'no_mandate'];

interface CloseCaseSheetProps {
  caseView: CaseView;
  isOpen: boolean;
  onClose: () => void;
}

export function CloseCaseSheet({ caseView, isOpen, onClose }: CloseCaseSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useTodayStore((state) => state.today);
  const closeCase = useFirmCaseStore((state) => state.closeCase);
  const loadCase = useCaseStore((state) => state.loadCase);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const closing = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!outcome) return;
    // After a failure too: a colleague, or a request whose response was lost, may have closed the case.
    await closeCase(caseView.id, outcome).finally(() => loadCase(caseView.id));
    onClose();
    showToast(t('lawyer.closing.done'));
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('lawyer.closing.title')}>
      <Card>
        <View role="radiogroup" aria-label={t('lawyer.closing.outcome')}>
          {OUTCOMES.map((value) => (
            <Checkbox
              key={value}
              role="radio"
              label={t(`lawyer.outcomes.${value}.label`)}
              description={t(`lawyer.outcomes.${value}.description`)}
              isChecked={outcome === value}
              onChange={() => setOutcome(value)}
            />
          ))}
        </View>
      </Card>
      {isSubmitted && !outcome && <FieldMessage error={t('errors.choice_required')} />}
      {isDeadlineRunning(caseView, today) && outcome && outcome !== 'no_mandate' && (
        <Notice tone="issue" message={t('lawyer.closing.deadlineRunning')} />
      )}
      <Text variant="small" color="textMuted">
        {t('lawyer.closing.consequence')}
      </Text>
      <ErrorNotice error={closing.error} />
      <Button
        label={t('lawyer.closing.confirm')}
        isLoading={closing.isPending}
        onPress={closing.run}
      />
    </Sheet>
  );
}
