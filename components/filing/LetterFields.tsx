import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DISABILITY_STATUSES, MATERNITY_STATUSES } from '@/lib/filingForm';

import {
  Confirmation,
  LetterDates,
  LongChoice,
  OptionalDateField,
  type StepFieldsProps,
  FilingTextField,
} from './fields';

export function AuthorityFields(props: StepFieldsProps) {
  const { t } = useTranslation();
  const { control } = props;
  return (
    <>
      <Confirmation
        control={control}
        name="isOriginalPowerOfAttorneyMissing"
        hint={t('filing.hints.isOriginalPowerOfAttorneyMissing')}
      />
      <FilingTextField control={control} name="signerName" isOptional />
      <LetterDates {...props} />
    </>
  );
}

export function MaternityFields(props: StepFieldsProps) {
  const { t } = useTranslation();
  const { control } = props;
  const status = useWatch({ control, name: 'maternityStatus' });
  return (
    <>
      <LongChoice
        control={control}
        name="maternityStatus"
        options={MATERNITY_STATUSES.map((value) => ({
          value,
          label: t(`filing.choices.${value}`),
        }))}
      />
      {status && (
        <OptionalDateField
          control={control}
          name="maternityDate"
          label={t(`filing.maternityDates.${status}`)}
        />
      )}
      <Confirmation
        control={control}
        name="isMaternityProofEnclosed"
        hint={t('filing.hints.proof')}
      />
      <LetterDates {...props} />
    </>
  );
}

export function DisabilityFields(props: StepFieldsProps) {
  const { t } = useTranslation();
  const { control } = props;
  return (
    <>
      <LongChoice
        control={control}
        name="disabilityStatus"
        options={DISABILITY_STATUSES.map((value) => ({
          value,
          label: t(`filing.choices.${value}`),
        }))}
      />
      <Confirmation
        control={control}
        name="isDisabilityProofEnclosed"
        hint={t('filing.hints.proof')}
      />
      <LetterDates {...props} />
    </>
  );
}
