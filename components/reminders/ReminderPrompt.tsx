import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  ErrorNotice,
  ListRow,
  spacing,
  useAsyncAction,
  useToast,
} from '@/components/ui';
import { useAccountStores, useReminderStore, useTodayStore } from '@/store';

/** Explains the reminders before the system asks for its permission. Place it under a deadline. */
export function ReminderPrompt({ deadlineDate }: { deadlineDate: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useTodayStore((state) => state.today);
  const { reminders } = useAccountStores();
  const { permission, isPromptAnswered, enableReminders, dismissPrompt } = useReminderStore(
    (state) => state,
  );
  const enable = useAsyncAction(async () => {
    await enableReminders();
    if (reminders.getState().permission === 'granted') showToast(t('reminders.enabled'));
  });

  // From the last day on, no reminder is left to promise.
  if (deadlineDate <= today || permission !== 'undetermined' || isPromptAnswered) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="bell"
        tone="primary"
        title={t('reminders.promptTitle')}
        subtitle={t('reminders.promptMessage')}
      />
      <ErrorNotice error={enable.error} />
      <View style={styles.buttons}>
        <Button
          label={t('reminders.dismiss')}
          variant="text"
          size="compact"
          onPress={dismissPrompt}
          style={styles.button}
        />
        <Button
          label={t('reminders.enable')}
          variant="secondary"
          size="compact"
          onPress={enable.run}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
