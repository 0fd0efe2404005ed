import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useTodayStore } from '@/store';

import { getStepDateText, getStepTile, type StepContent } from './stepDisplay';

interface StepRowProps {
  step: StepContent;
  isPressing: boolean;
  onPress: () => void;
}

export function StepRow({ step, isPressing, onPress }: StepRowProps) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  return (
    <ListRow
      {...getStepTile(step, isPressing)}
      title={step.title}
      subtitle={getStepDateText(t, step, today)}
      onPress={onPress}
    />
  );
}
