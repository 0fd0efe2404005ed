import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox, FormTextField, Notice, Text, useFormField } from '@/components/ui';
import { type HandoverValues, MAX_NOTE_LENGTH } from '@/lib/handover';

import { useFirmCount } from './useFirmCount';

interface FieldProps {
  control: Control<HandoverValues>;
}

export function HandoverFields({ caseId, control }: FieldProps & { caseId: string }) {
  const { t } = useTranslation();
  const firmCount = useFirmCount(caseId, useWatch({ control, name: 'postcode' }));
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('handover.fields.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="postcode"
        label={t('handover.fields.postcode')}
        autoComplete="postal-code"
        inputMode="numeric"
        suffix={
          firmCount ? (
            <Text variant="label" color="primary" aria-live="polite">
              {t('handover.firmCount', { count: firmCount })}
            </Text>
          ) : undefined
        }
      />
      {firmCount === 0 && (
        <Notice
          tone="issue"
          title={t('handover.noFirmTitle')}
          message={t('handover.noFirmBeforeHandover')}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('handover.fields.phone')}
        isOptional
        autoComplete="tel"
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('handover.fields.note')}
        placeholder={t('handover.fields.notePlaceholder')}
        isOptional
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
    </>
  );
}

export function ConsentField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(control, 'hasConsent');
  return (
    <Checkbox label={t('handover.consent')} isChecked={value} onChange={onChange} error={error} />
  );
}
