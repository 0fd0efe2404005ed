import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox, FieldLabel, FieldMessage, ListGroup } from '@/components/ui';
import { EMPLOYER_SIZES, YES_NO_UNKNOWN } from '@/lib/answers';
import { DISMISSAL_KINDS, YES_NO } from '@/lib/filingForm';
import { useTodayStore } from '@/store';

import {
  LetterDates,
  LongChoice,
  OptionalDateField,
  ShortChoice,
  type StepFieldsProps,
  FilingTextField,
} from './fields';

export function JobFields(props: StepFieldsProps) {
  const { t } = useTranslation();
  const { control } = props;
  return (
    <>
      <FilingTextField control={control} name="jobTitle" hint={t('filing.hints.jobTitle')} />
      <OptionalDateField control={control} name="employmentStart" />
      <FilingTextField
        control={control}
        name="monthlyGross"
        isOptional
        inputMode="decimal"
        suffix="€"
      />
      <ShortChoice
        control={control}
        name="employerSize"
        options={EMPLOYER_SIZES.map((value) => ({ value, label: t(`details.sizes.${value}`) }))}
      />
      <ShortChoice
        control={control}
        name="worksCouncil"
        options={YES_NO_UNKNOWN.map((value) => ({ value, label: t(`common.${value}`) }))}
      />
      <ProtectionChoice {...props} />
    </>
  );
}

/** The employer reads the claim, so the owner decides which protection it names. */
function ProtectionChoice({ control, overview }: StepFieldsProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'specialProtections' }).field;
  const protections = overview.defaults.specialProtections;
  if (protections.length === 0) return null;
  return (
    <View style={styles.choice}>
      <FieldLabel label={t('filing.labels.specialProtections')} />
      <ListGroup>
        {protections.map((protection) => (
          <Checkbox
            key={protection}
            label={t(`details.protections.${protection}.label`)}
            isChecked={value.includes(protection)}
            onChange={(isChecked) =>
              onChange(
                isChecked ? [...value, protection] : value.filter((item) => item !== protection),
              )
            }
          />
        ))}
      </ListGroup>
      <FieldMessage hint={t('filing.hints.specialProtections')} />
    </View>
  );
}

export function DismissalFields(props: StepFieldsProps) {
  const { t } = useTranslation();
  const { control } = props;
  const today = useTodayStore((state) => state.today);
  const dismissalKind = useWatch({ control, name: 'dismissalKind' });
  const isFallback = dismissalKind === 'extraordinary_with_ordinary_fallback';
  const yesNoOptions = YES_NO.map((value) => ({ value, label: t(`common.${value}`) }));
  return (
    <>
      <LongChoice
        control={control}
        name="dismissalKind"
        options={DISMISSAL_KINDS.map((value) => ({ value, label: t(`facts.choices.${value}`) }))}
      />
      {dismissalKind === 'altered_terms' && (
        <ShortChoice
          control={control}
          name="isAcceptedUnderReservation"
          options={yesNoOptions}
          hint={t('filing.hints.isAcceptedUnderReservation')}
        />
      )}
      <LetterDates {...props} />
      <OptionalDateField
        control={control}
        name="effectiveDate"
        hint={isFallback ? t('filing.hints.effectiveDate') : undefined}
      />
      <ShortChoice
        control={control}
        name="isSignedOriginalMissing"
        options={yesNoOptions}
        hint={t('filing.hints.isSignedOriginalMissing')}
      />
      <OptionalDateField
        control={control}
        name="authorityRejectionDate"
        maximumDate={today}
        hint={t('filing.hints.authorityRejectionDate')}
      />
    </>
  );
}

const styles = StyleSheet.create({ choice: { gap: 6 } });
