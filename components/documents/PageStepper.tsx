import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

export function PageStepper({ pageIndex, pageCount, onChange }: PageStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('documents.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="label" aria-live="polite">
        {t('documents.pageOf', { number: pageIndex + 1, pageCount })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('documents.nextPage')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
