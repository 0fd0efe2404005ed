import { useTranslation } from 'react-i18next';

import { TabTitle } from '@/components/lawyer/TabTitle';
import { SettingsContent } from '@/components/settings/SettingsContent';
import { Screen } from '@/components/ui';

export default function PreferencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasBottomInset={false}>
      <TabTitle title={t('lawyer.tabs.settings')} />
      <SettingsContent />
    </Screen>
  );
}
