import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

/** A `LogoHeader` draws its control in a circle, and a `Header` does not. */
export function SettingsButton({ hasCircle = true }: { hasCircle?: boolean }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="settings"
      tone={hasCircle ? 'neutral' : undefined}
      label={t('settings.title')}
      onPress={() => router.push('/settings')}
    />
  );
}
