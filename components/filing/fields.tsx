import type { ComponentProps } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openCorrection } from '@/components/case/routes';
import { useCanCorrect } from '@/components/correction/useCanCorrect';
import {
  Card,
  Checkbox,
  FieldLabel,
  FieldMessage,
  FormDateField,
  FormTextField,
  ListGroup,
  ListRow,
  SegmentedControl,
  type SegmentOption,
  spacing,
  useFormField,
} from '@/components/ui';
import type { FilingValues } from '@/lib/filingForm';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import type { FilingScreenProps } from './FilingLoader';
import type { FilingControl } from './useFilingForm';

export interface StepFieldsProps extends FilingScreenProps {
  control: FilingControl;
}

interface FieldProps<Value> {
  control: FilingControl;
  name: FieldPathByValue<FilingValues, Value> & keyof FilingValues;
  hint?: string;
}

type ChoiceProps = FieldProps<string | null> & { options: SegmentOption<string>[] };
type FilingTextFieldProps = FieldProps<string> &
  Omit<ComponentProps<typeof FormTextField>, 'control' | 'name' | 'label'>;

function useLabel(name: keyof FilingValues): string {
  return useTranslation().t(`filing.labels.${name}`);
}

export function FilingTextField(props: FilingTextFieldProps) {
  const label = useLabel(props.name);
  return <FormTextField autoCapitalize="words" autoCorrect={false} {...props} label={label} />;
}

export function OptionalDateField(
  props: FieldProps<string> & { label?: string; maximumDate?: string },
) {
  return <FormDateField label={useLabel(props.name)} {...props} isOptional />;
}

export function ShortChoice({ control, name, ...props }: ChoiceProps) {
  const { value, onChange, error } = useFormField(control, name);
  const label = useLabel(name);
  return (
    <SegmentedControl {...props} label={label} value={value} onChange={onChange} error={error} />
  );
}

export function LongChoice({ control, name, options, hint }: ChoiceProps) {
  const label = useLabel(name);
  const { value, onChange, error } = useFormField(control, name);
  return (
    <View role="radiogroup" aria-label={label} style={styles.choice}>
      <FieldLabel label={label} />
      <ListGroup>
        {options.map((option) => (
          <Checkbox
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onChange={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function Confirmation({ control, name, hint }: FieldProps<boolean>) {
  const { value, onChange, error } = useFormField(control, name);
  return (
    <Card style={styles.confirmation}>
      <Checkbox
        label={useLabel(name)}
        description={hint}
        isChecked={value}
        onChange={onChange}
        error={error}
      />
    </Card>
  );
}

/** The day of receipt sets the deadline, so it is corrected in the case and not in a document. */
export function LetterDates({ control, caseView }: StepFieldsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const canCorrect = useCanCorrect(caseView);
  return (
    <>
      <OptionalDateField control={control} name="noticeDate" hint={t('filing.hints.noticeDate')} />
      <ListGroup>
        <ListRow
          icon="inbox"
          title={t('details.labels.receivedDate')}
          subtitle={formatDate(caseView.receivedDate, language, 'longWithWeekday')}
          onPress={canCorrect ? () => openCorrection(caseView.id, 'received') : undefined}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
  confirmation: { paddingVertical: spacing.sm },
});
