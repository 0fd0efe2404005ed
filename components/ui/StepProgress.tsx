import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from './theme';

interface StepProgressProps {
  /** The number of filled segments, counted from 1. */
  step: number;
  stepCount: number;
  /** Defaults to "Step 1 of 3". */
  label?: string;
  height?: number;
}

export function StepProgress({ step, stepCount, label, height = 4 }: StepProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.stepProgress', { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { height, backgroundColor: index < step ? colors.primary : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, borderRadius: radius.pill },
});
