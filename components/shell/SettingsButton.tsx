import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

export function SettingsButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="settings"
      tone="neutral"
      label={t('settings.title')}
      onPress={() => router.push('/settings')}
    />
  );
}
