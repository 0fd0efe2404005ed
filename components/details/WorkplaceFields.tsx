import { useTranslation } from 'react-i18next';

import { FormDateField, FormTextField, SegmentedControl, useFormField } from '@/components/ui';
import { EMPLOYER_SIZES } from '@/lib/answers';

import type { AnswersControl } from './useAnswersForm';
import { YesNoField } from './YesNoField';

export function WorkplaceFields({ control }: { control: AnswersControl }) {
  const { t } = useTranslation();
  const size = useFormField(control, 'employerSize');

  return (
    <>
      <FormTextField
        control={control}
        name="employerName"
        label={t('details.labels.employerName')}
        hint={t('details.workplace.employerNameHint')}
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="employmentStart"
        label={t('details.labels.employmentStart')}
        hint={t('details.workplace.startHint')}
        isOptional
      />
      <SegmentedControl
        label={t('details.labels.employerSize')}
        options={EMPLOYER_SIZES.map((value) => ({ value, label: t(`details.sizes.${value}`) }))}
        value={size.value}
        onChange={size.onChange}
        hint={t('details.workplace.sizeHint')}
        error={size.error}
      />
      <YesNoField control={control} name="worksCouncil" />
      <YesNoField
        control={control}
        name="signerIsPrincipal"
        hint={t('details.workplace.signerHint')}
      />
      <FormTextField
        control={control}
        name="monthlyGross"
        label={t('details.labels.monthlyGross')}
        hint={t('details.workplace.salaryHint')}
        isOptional
        inputMode="decimal"
        suffix="€"
      />
      <FormTextField
        control={control}
        name="age"
        label={t('details.labels.age')}
        isOptional
        inputMode="numeric"
        suffix={t('details.workplace.ageUnit')}
      />
    </>
  );
}
