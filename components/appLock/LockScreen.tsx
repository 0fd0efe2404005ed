import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  Button,
  ErrorNotice,
  LogoHeader,
  spacing,
  StatusView,
  useAndroidBack,
  useAsyncAction,
} from '@/components/ui';
import { useAppLockStore } from '@/store';

export function LockScreen() {
  const { t } = useTranslation();
  const unlock = useAppLockStore((state) => state.unlock);
  const { run, isPending, error } = useAsyncAction(() => unlock(t('settings.lock.prompt')));

  const promptOnce = useEffectEvent(() => void run());
  useEffect(() => {
    Keyboard.dismiss();
    promptOnce();
  }, []);
  // Otherwise it would navigate the covered screens.
  useAndroidBack(BackHandler.exitApp);

  return (
    <SafeAreaView style={styles.fill}>
      <LogoHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          icon="lock"
          title={t('settings.lock.lockedTitle')}
          message={t('settings.lock.lockedMessage')}
        />
        <ErrorNotice error={error} />
        <Button label={t('settings.lock.unlock')} isLoading={isPending} onPress={run} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
});
