import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LEGAL_PAGES } from '@/components/legal/pages';
import { Header, ListGroup, ListRow, Screen } from '@/components/ui';

const ICONS = { terms: 'file-text', privacy: 'shield', imprint: 'info' } as const;

export default function LegalIndexScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.legal.shortTitle')} />}>
      <ListGroup>
        {LEGAL_PAGES.map((page) => (
          <ListRow
            key={page}
            icon={ICONS[page]}
            title={t(`auth.${page}`)}
            subtitle={t(`settings.legal.${page}`)}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
