import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FieldMessage, FormTextField, Sheet, spacing, ToggleChip } from '@/components/ui';
import { documentRequestSchema, type DocumentRequestValues } from '@/lib/chat';
import { useOutboxStore } from '@/store';

const SUGGESTIONS = ['contract', 'warnings', 'insurance', 'powerOfAttorney', 'payslips'] as const;

interface DocumentRequestSheetProps {
  caseId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Sends one request for each chosen document, so that the client answers each on its own. */
export function DocumentRequestSheet({ caseId, isOpen, onClose }: DocumentRequestSheetProps) {
  const { t } = useTranslation();
  const sendMessage = useOutboxStore((state) => state.sendMessage);
  const form = useForm<DocumentRequestValues>({
    resolver: zodResolver(documentRequestSchema),
    defaultValues: { suggestedNames: [], otherName: '' },
  });

  const submit = form.handleSubmit(({ suggestedNames, otherName }) => {
    for (const body of new Set([...suggestedNames, otherName].filter(Boolean))) {
      void sendMessage({ caseId, kind: 'document_request', body });
    }
    form.reset();
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('documents.request.action')}>
      <SuggestionField control={form.control} />
      <FormTextField
        control={form.control}
        name="otherName"
        label={t('documents.request.otherName')}
        isOptional
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('documents.request.submit')} onPress={submit} />
    </Sheet>
  );
}

function SuggestionField({ control }: { control: Control<DocumentRequestValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'suggestedNames' });
  const setChecked = (name: string, isChecked: boolean) =>
    field.onChange(
      isChecked ? [...field.value, name] : field.value.filter((item) => item !== name),
    );

  return (
    <>
      <View style={styles.suggestions}>
        {SUGGESTIONS.map((key) => t(`documents.request.suggestions.${key}`)).map((name) => (
          <ToggleChip
            key={name}
            icon="plus"
            label={name}
            isChecked={field.value.includes(name)}
            onChange={(isChecked) => setChecked(name, isChecked)}
          />
        ))}
      </View>
      {fieldState.error && <FieldMessage error={t('documents.request.noneChosen')} />}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
