import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  DayGrid,
  IconTile,
  LetterIllustration,
  radius,
  spacing,
  Text,
  useIsLargeText,
  useIsShortScreen,
  useTheme,
} from '@/components/ui';

const CAPTION_ICONS = { deadline: 'bell', privacy: 'lock', disclaimer: 'briefcase' } as const;

type OnboardingTopic = keyof typeof CAPTION_ICONS;

export function OnboardingPicture({ topic }: { topic: OnboardingTopic }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;
  const backgroundColors = {
    deadline: colors.banner,
    privacy: colors.unclearMuted,
    disclaimer: colors.primaryMuted,
  };
  const letterBesideCaption = topic === 'privacy' ? styles.rightLetter : styles.leftLetter;
  return (
    <View
      aria-hidden
      style={[
        styles.picture,
        { minHeight: isCompact ? 110 : 200, backgroundColor: backgroundColors[topic] },
      ]}
    >
      {topic === 'deadline' ? (
        <View style={styles.grid}>
          <DayGrid daysLeft={18} size={isCompact ? 'banner' : 'hero'} tone="banner" />
        </View>
      ) : (
        <View style={isCompact ? styles.centeredLetter : letterBesideCaption}>
          <LetterIllustration
            width={isCompact ? 130 : 190}
            isHighlighted={topic === 'disclaimer'}
          />
        </View>
      )}
      {!isCompact && (
        <Card style={[styles.caption, topic === 'privacy' && styles.leftCaption]}>
          <IconTile icon={CAPTION_ICONS[topic]} tone={topic === 'privacy' ? 'primary' : 'issue'} />
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {t(`onboarding.${topic}.caption`)}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    maxHeight: 290,
    padding: spacing.lg,
    borderRadius: radius.banner,
    overflow: 'hidden',
  },
  grid: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  centeredLetter: {
    position: 'absolute',
    top: 22,
    alignSelf: 'center',
    transform: [{ rotate: '-4deg' }],
  },
  leftLetter: { position: 'absolute', top: 22, left: '9%', transform: [{ rotate: '-4deg' }] },
  rightLetter: { position: 'absolute', top: 22, right: '9%', transform: [{ rotate: '4deg' }] },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    padding: 10,
    paddingRight: 14,
  },
  leftCaption: { alignSelf: 'flex-start' },
});
