import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/generated';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { ListGroup, SwitchRow, useAsyncAction, useToast } from '@/components/ui';
import { translateError } from '@/locales/translateError';
import { useAppLockStore, useSessionStore } from '@/store';

export function PreferenceGroup({ account }: { account: Account }) {
  return (
    <ListGroup>
      {account.role === 'employee' && <ReminderRow />}
      <EmailNotificationRow account={account} />
      <AppLockRow />
    </ListGroup>
  );
}

/** Like `useAsyncAction`, for a switch, which has no room for its error. */
function useSwitchAction(changeSetting: (isOn: boolean) => Promise<void>) {
  const { t } = useTranslation();
  const showToast = useToast();
  return useAsyncAction((isOn: boolean) =>
    changeSetting(isOn).catch((error) => showToast(translateError(t, error), 'error')),
  );
}

function EmailNotificationRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const updateAccount = useSessionStore((state) => state.updateAccount);
  const { run, isPending } = useSwitchAction((hasEmailNotifications) =>
    updateAccount({ hasEmailNotifications }),
  );
  const role = account.role === 'lawyer' ? 'lawyer' : 'employee';
  return (
    <SwitchRow
      icon="mail"
      title={t('settings.mail.title')}
      subtitle={t(`settings.mail.${account.hasEmailNotifications ? role : 'off'}`)}
      isOn={isPending ? !account.hasEmailNotifications : account.hasEmailNotifications}
      onChange={run}
    />
  );
}

function AppLockRow() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  const setEnabled = useAppLockStore((state) => state.setEnabled);
  const { run } = useSwitchAction(async (isOn) => {
    const result = await setEnabled(isOn, t('settings.lock.changePrompt'));
    if (result === 'unavailable') showToast(t('settings.lock.unavailable'), 'error');
  });
  return <SwitchRow icon="lock" title={t('settings.lock.title')} isOn={isEnabled} onChange={run} />;
}
