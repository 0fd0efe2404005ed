import { useTranslation } from 'react-i18next';

import { SegmentedControl, useFormField } from '@/components/ui';
import { YES_NO_UNKNOWN } from '@/lib/answers';

import type { AnswersControl } from './useAnswersForm';

interface YesNoFieldProps {
  control: AnswersControl;
  name: 'worksCouncil' | 'signerIsPrincipal' | 'hasLegalInsurance';
  hint?: string;
  isOptional?: boolean;
}

export function YesNoField({ control, name, hint, isOptional }: YesNoFieldProps) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(control, name);
  return (
    <SegmentedControl
      label={t(`details.labels.${name}`)}
      options={YES_NO_UNKNOWN.map((choice) => ({ value: choice, label: t(`common.${choice}`) }))}
      value={value}
      onChange={onChange}
      isOptional={isOptional}
      hint={hint}
      error={error}
    />
  );
}
