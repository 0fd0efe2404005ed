import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice, Notice, spacing, SwitchRow, useAsyncAction } from '@/components/ui';
import { useAdapters } from '@/lib/adapters/context';
import { useReminderStore } from '@/store';
import { selectAreRemindersOn } from '@/store/reminders';

/** The switch in Settings. It is on only while reminders can really arrive. */
export function ReminderRow() {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const reminders = useReminderStore((state) => state);
  const { isEnabled, permission } = reminders;
  const openSettings = useAsyncAction(openSystemSettings);
  const change = useAsyncAction(async (isOn: boolean) => {
    if (!isOn) return reminders.disableReminders();
    await reminders.enableReminders();
    if (permission === 'denied') await openSystemSettings();
  });

  const isOn = selectAreRemindersOn(reminders);
  const isBlocked = isEnabled && permission === 'denied';
  const error = change.error ?? openSettings.error;
  const hasFailed = isOn && reminders.hasSchedulingFailed;

  return (
    <View style={(isBlocked || hasFailed || error !== null) && styles.withNotice}>
      <SwitchRow
        icon={isBlocked ? 'bell-off' : 'bell'}
        title={t('reminders.title')}
        subtitle={t('reminders.schedule')}
        isOn={isOn}
        onChange={change.run}
      />
      {isBlocked && (
        <Notice
          tone="issue"
          message={t('reminders.blocked')}
          action={{ label: t('reminders.openSystemSettings'), onPress: openSettings.run }}
        />
      )}
      {hasFailed && <Notice tone="issue" message={t('reminders.schedulingFailed')} />}
      <ErrorNotice error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ withNotice: { paddingBottom: spacing.md } });
