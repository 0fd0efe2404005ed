import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import {
  Button,
  ErrorNotice,
  FormDateField,
  playHaptic,
  Sheet,
  Text,
  useAsyncAction,
} from '@/components/ui';
import { createClaimFilingSchema } from '@/lib/claimProgress';
import { formatDateInput } from '@/lib/dateInput';
import { useCaseStore, useTodayStore } from '@/store';

interface ClaimFilingSheetProps {
  caseView: CaseView;
  isOpen: boolean;
  onClose: () => void;
}

export function ClaimFilingSheet({ caseView, isOpen, onClose }: ClaimFilingSheetProps) {
  const { t } = useTranslation();
  const { id, receivedDate, claimFiledDate } = caseView;
  const today = useTodayStore((state) => state.today);
  const recordClaimFiling = useCaseStore((state) => state.recordClaimFiling);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createClaimFilingSchema(receivedDate, today)),
    values: { filedDate: claimFiledDate ? formatDateInput(claimFiledDate) : '' },
  });

  async function saveDate(filedDate: string | null) {
    await recordClaimFiling(id, filedDate);
    playHaptic('success');
    onClose();
  }
  const save = useAsyncAction(handleSubmit(({ filedDate }) => saveDate(filedDate)));
  const undo = useAsyncAction(() => saveDate(null));

  return (
    <Sheet title={t('filing.record.title')} isOpen={isOpen} onClose={onClose}>
      <Text color="textMuted">{t('filing.record.explanation')}</Text>
      <FormDateField
        control={control}
        name="filedDate"
        label={t('filing.record.label')}
        hint={t('filing.record.hint')}
        minimumDate={receivedDate}
        maximumDate={today}
      />
      <ErrorNotice error={save.error ?? undo.error} />
      <Button label={t('common.save')} isLoading={save.isPending} onPress={() => save.run()} />
      {claimFiledDate && (
        <Button
          label={t('filing.record.undo')}
          variant="dangerText"
          isLoading={undo.isPending}
          onPress={undo.run}
        />
      )}
    </Sheet>
  );
}
