import { useTranslation } from 'react-i18next';

import { SettingsContent } from '@/components/settings/SettingsContent';
import { Header, Screen } from '@/components/ui';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <SettingsContent />
    </Screen>
  );
}
