import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, RichText, spacing, Text } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import { BannerFrame, type BannerSlots } from './BannerFrame';

interface FiledClaimBannerProps extends BannerSlots {
  claimFiledDate: string;
  deadlineDate: string;
}

export function FiledClaimBanner({
  claimFiledDate,
  deadlineDate,
  ...slots
}: FiledClaimBannerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLate = claimFiledDate > deadlineDate;
  return (
    <BannerFrame tone={isLate ? 'bannerUrgent' : 'banner'} {...slots}>
      <View style={styles.headline}>
        <Text variant="title" color="onBanner" style={styles.title}>
          {t('deadline.claimFiled')}
        </Text>
        <IconTile icon={isLate ? 'alert-triangle' : 'check'} tone="onBanner" size="medium" />
      </View>
      <RichText
        variant="small"
        color={isLate ? 'onBannerUrgentMuted' : 'onBannerMuted'}
        strongColor="onBanner"
      >
        {t('deadline.claimFiledOn', { date: formatDate(claimFiledDate, language) })}
      </RichText>
      {isLate && (
        <Text variant="small" color="onBanner">
          {t('deadline.claimFiledLate', { date: formatDate(deadlineDate, language) })}
        </Text>
      )}
    </BannerFrame>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
