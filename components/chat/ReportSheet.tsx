import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createReport } from '@/api/generated';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Sheet,
  Text,
  useAsyncAction,
  useToast,
} from '@/components/ui';
import { MAX_REPORT_LENGTH, reportSchema } from '@/lib/chat';
import { useApi } from '@/store';

interface ReportSheetProps {
  caseId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportSheet({ caseId, isOpen, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const { client } = useApi();
  const showToast = useToast();
  // A retry after a lost response carries the same id, and so files no second report.
  const [reportId, setReportId] = useState(randomUUID);
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { text: '' } });

  const submit = useAsyncAction(
    form.handleSubmit(async ({ text }) => {
      await createReport({ client, path: { case_id: caseId }, body: { id: reportId, text } });
      setReportId(randomUUID());
      form.reset();
      onClose();
      showToast(t('report.sent'));
    }),
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('report.action')}>
      <Text color="textMuted">{t('report.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="text"
        label={t('report.text')}
        multiline
        characterLimit={MAX_REPORT_LENGTH}
      />
      <ErrorNotice error={submit.error} />
      <Button label={t('report.submit')} isLoading={submit.isPending} onPress={submit.run} />
    </Sheet>
  );
}
