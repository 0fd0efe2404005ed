import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Notice, Sheet, spacing, Text } from '@/components/ui';
import { useTodayStore } from '@/store';

import { getStepDateText, type StepContent } from './stepDisplay';

interface StepSheetProps {
  step: StepContent;
  onClose: () => void;
  /** The step's buttons. */
  children?: ReactNode;
}

export function StepSheet({ step, onClose, children }: StepSheetProps) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  return (
    <Sheet isOpen title={step.title} onClose={onClose}>
      <Notice
        tone={step.isDone ? 'primary' : 'issue'}
        icon={step.isDone ? 'check-circle' : 'clock'}
        message={getStepDateText(t, step, today)}
      />
      <Text>{step.action}</Text>
      <Card style={styles.reason}>
        <Text variant="label">{t('steps.reason')}</Text>
        <Text variant="small">{step.reason}</Text>
        <Text variant="caption" color="textMuted">
          {step.legalReference}
        </Text>
      </Card>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ reason: { gap: spacing.xs } });
