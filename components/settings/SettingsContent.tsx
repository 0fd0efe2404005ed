import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SegmentedControl } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/locales';
import { useSessionStore, useSettingsStore } from '@/store';

import { PreferenceGroup } from './PreferenceGroup';
import { SignOutRow } from './SignOutRow';

const LANGUAGE_OPTIONS = (['de', 'en'] as const).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** The children of a settings `Screen`, for both roles. */
export function SettingsContent() {
  const { t } = useTranslation();
  const account = useSessionStore((state) => state.account);
  const language = useSettingsStore((state) => state.language);
  const setLanguage = useSettingsStore((state) => state.setLanguage);
  if (!account) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="user"
          tone="primary"
          title={account.displayName ?? t('settings.profile.unnamed')}
          subtitle={account.email}
          isSubtitleTruncated
          onPress={() => router.push('/settings/profile')}
        />
      </ListGroup>
      <SegmentedControl
        label={t('common.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <PreferenceGroup account={account} />
      <ListGroup>
        <ListRow
          icon="download"
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          onPress={() => router.push('/settings/export')}
        />
        <ListRow
          icon="shield"
          title={t('settings.legal.title')}
          onPress={() => router.push('/legal')}
        />
        <SignOutRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash-2"
          tone="danger"
          titleColor="danger"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/settings/delete')}
        />
      </ListGroup>
    </>
  );
}
