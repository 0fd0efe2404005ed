import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  Footnote,
  Header,
  Heading,
  Screen,
} from '@/components/ui';

import type { CorrectionSave } from './useCorrectionSave';

interface CorrectionFrameProps {
  caseView: CaseView;
  question: string;
  save: CorrectionSave;
  /** An error code or a thrown value that no visible field shows. */
  error: unknown;
  isDirty: boolean;
  submitLabel?: string;
  onSubmit: () => void;
  children: ReactNode;
}

export function CorrectionFrame(props: CorrectionFrameProps) {
  const { t } = useTranslation();
  const { caseView, save, submitLabel = t('common.save') } = props;
  const footer = (
    <>
      <ErrorNotice error={props.error} />
      <Button label={submitLabel} isLoading={save.isPending} onPress={props.onSubmit} />
      {caseView.status === 'accepted' && (
        <Footnote icon="eye">{t('facts.firmSeesCorrection')}</Footnote>
      )}
    </>
  );
  return (
    <Screen header={<Header title={t('facts.correctionTitle')} />} footer={footer} isFooterRaised>
      <Heading variant="title">{props.question}</Heading>
      {props.children}
      <DiscardGuard isDirty={props.isDirty && !save.isSaved} />
    </Screen>
  );
}
