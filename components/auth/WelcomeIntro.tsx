import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DayGrid,
  Heading,
  radius,
  spacing,
  Text,
  useIsLargeText,
  useIsShortScreen,
  useTheme,
} from '@/components/ui';

export function WelcomeIntro({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  const hasHero = !useIsLargeText() && !isShortScreen && !isCompact;
  return (
    <>
      {hasHero && (
        <View style={[styles.hero, { backgroundColor: colors.banner }]}>
          <DayGrid daysLeft={16} size="hero" tone="banner" />
        </View>
      )}
      <Heading variant={isShortScreen ? 'title' : 'display'}>{t('auth.welcomeTitle')}</Heading>
      <Text color="textMuted">{t('auth.welcomeMessage')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', padding: spacing.xxl, borderRadius: radius.banner },
});
