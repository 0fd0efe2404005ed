import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  FormTextField,
  radius,
  Sheet,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import { documentRequestSchema } from '@/lib/chat';
import { useOutboxStore } from '@/store';

const SUGGESTIONS = ['contract', 'warnings', 'insurance', 'powerOfAttorney', 'payslips'] as const;

interface DocumentRequestSheetProps {
  caseId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function DocumentRequestSheet({ caseId, isOpen, onClose }: DocumentRequestSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sendMessage = useOutboxStore((state) => state.sendMessage);
  const form = useForm({
    resolver: zodResolver(documentRequestSchema),
    defaultValues: { name: '' },
  });

  const submit = form.handleSubmit(({ name }) => {
    void sendMessage({ caseId, kind: 'document_request', body: name });
    form.reset();
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('documents.request.action')}>
      <View style={styles.suggestions}>
        {SUGGESTIONS.map((key) => t(`documents.request.suggestions.${key}`)).map((name) => (
          <Touchable
            key={name}
            aria-label={name}
            onPress={() => form.setValue('name', name, { shouldValidate: true })}
            style={[styles.suggestion, { backgroundColor: colors.primaryMuted }]}
          >
            <Text variant="label" color="primary">
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="name"
        label={t('documents.request.name')}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('documents.request.submit')} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: { justifyContent: 'center', paddingHorizontal: 14, borderRadius: radius.pill },
});
