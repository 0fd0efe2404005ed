import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  FieldMessage,
  Header,
  Heading,
  navigateBack,
  ScreenBody,
  ScreenFrame,
  StepProgress,
  Text,
  useAndroidBack,
} from '@/components/ui';

import { CourtFields, EmployeeFields, EmployerFields } from './AddressFields';
import { DismissalFields, JobFields } from './ClaimFields';
import { DocumentReady } from './DocumentReady';
import type { FilingScreenProps } from './FilingLoader';
import { AuthorityFields, DisabilityFields, MaternityFields } from './LetterFields';
import { useFilingForm } from './useFilingForm';

const FIELDS_BY_STEP = {
  employee: EmployeeFields,
  employer: EmployerFields,
  court: CourtFields,
  job: JobFields,
  dismissal: DismissalFields,
  authority: AuthorityFields,
  maternity: MaternityFields,
  disability: DisabilityFields,
};

export function FilingFormScreen(props: FilingScreenProps) {
  const { t } = useTranslation();
  const form = useFilingForm(props);
  const { step, stepIndex, firstInvalidName, submit, showPreviousStep } = form;
  const Fields = FIELDS_BY_STEP[step];
  // The correction screen can lie on top of the form, and needs the back button then.
  useAndroidBack(showPreviousStep, useIsFocused() && stepIndex > 0);

  const header = (
    <Header
      title={t(`filing.kinds.${props.instructions.kind}`)}
      onLeadingPress={stepIndex > 0 ? showPreviousStep : navigateBack}
    >
      {!form.isShared && <StepProgress step={stepIndex + 1} stepCount={form.stepCount} />}
    </Header>
  );
  const footer = (
    <>
      {/* The invalid field may be out of view. */}
      {firstInvalidName && (
        <FieldMessage
          error={t('details.checkField', { label: t(`filing.labels.${firstInvalidName}`) })}
        />
      )}
      <ErrorNotice error={submit.error} />
      <Button
        label={t(form.isLastStep ? 'filing.createPdf' : 'common.continue')}
        icon={form.isLastStep ? 'file-text' : undefined}
        isLoading={submit.isPending}
        onPress={form.showNextStep}
      />
    </>
  );

  return (
    <ScreenFrame header={header}>
      {form.isShared ? (
        <DocumentReady {...props} share={submit} />
      ) : (
        <ScreenBody key={step} footer={footer} isFooterRaised>
          <Heading variant="headline">{t(`filing.steps.${step}.title`)}</Heading>
          <Text color="textMuted">{t(`filing.steps.${step}.explanation`)}</Text>
          <Fields {...props} control={form.control} />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
