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
  useAndroidBack,
  useIsShortScreen,
} from '@/components/ui';
import type { AnswerValues } from '@/lib/answers';
import type { Draft } from '@/store/drafts/draft';

import { ProtectionFields } from './ProtectionFields';
import { ReceivedDateFields } from './ReceivedDateFields';
import { useDraftForm } from './useDraftForm';
import { WorkplaceFields } from './WorkplaceFields';

const STEPS = [
  { topic: 'received', Fields: ReceivedDateFields },
  { topic: 'workplace', Fields: WorkplaceFields },
  { topic: 'protection', Fields: ProtectionFields },
] as const;

interface DetailsFormProps {
  draft: Draft;
  initialValues: AnswerValues;
  onSubmitted: () => void;
}

export function DetailsForm({ draft, initialValues, onSubmitted }: DetailsFormProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const form = useDraftForm(draft, initialValues, onSubmitted);
  const { stepIndex, firstInvalidName, showPreviousStep } = form;
  const { topic, Fields } = STEPS[stepIndex] ?? STEPS[0];
  useAndroidBack(showPreviousStep, useIsFocused() && stepIndex > 0);

  const header = (
    <Header
      title={t('details.title')}
      onLeadingPress={stepIndex > 0 ? showPreviousStep : navigateBack}
    >
      <StepProgress step={stepIndex + 1} stepCount={STEPS.length} />
    </Header>
  );
  const footer = (
    <>
      {/* On the longer steps, the invalid field may be out of view. */}
      {firstInvalidName && stepIndex > 0 && (
        <FieldMessage
          error={t('details.checkField', { label: t(`details.labels.${firstInvalidName}`) })}
        />
      )}
      <ErrorNotice error={form.error} />
      <Button
        label={t(form.isLastStep ? 'details.submit' : 'common.continue')}
        onPress={form.showNextStep}
      />
    </>
  );

  return (
    <ScreenFrame header={header}>
      <ScreenBody key={topic} footer={footer} isFooterRaised={stepIndex > 0}>
        <Heading variant={isShortScreen ? 'title' : 'headline'}>
          {t(`details.${topic}.title`)}
        </Heading>
        <Fields control={form.control} />
      </ScreenBody>
    </ScreenFrame>
  );
}
