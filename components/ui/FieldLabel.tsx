import { useTranslation } from 'react-i18next';

import { Text } from './Text';

export function FieldLabel({ label, isOptional }: { label: string; isOptional?: boolean }) {
  const { t } = useTranslation();
  return (
    <Text variant="label">
      {label}
      {isOptional && <Text variant="small" color="textMuted">{` ${t('common.optional')}`}</Text>}
    </Text>
  );
}
