import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useLanguage } from '@/locales/useLanguage';
import { useTodayStore } from '@/store';

import { getShortStepDateText, getStepTile, type StepContent } from './stepDisplay';

interface StepRowProps {
  step: StepContent;
  isPressing: boolean;
  onPress: () => void;
}

export function StepRow({ step, isPressing, onPress }: StepRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTodayStore((state) => state.today);
  return (
    <ListRow
      {...getStepTile(step, isPressing)}
      title={step.title}
      subtitle={getShortStepDateText(t, step, today, language)}
      onPress={onPress}
    />
  );
}
