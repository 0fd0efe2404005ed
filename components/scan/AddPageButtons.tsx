import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, radius, spacing, Text, Touchable, useTheme } from '@/components/ui';

import type { PageImport } from './usePageImport';

interface AddPageButtonsProps {
  pageImport: PageImport;
  onOpenCamera: () => void;
}

export function AddPageButtons({ pageImport, onOpenCamera }: AddPageButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sources = [
    { name: 'camera', icon: 'camera', onPress: onOpenCamera },
    { name: 'gallery', icon: 'image', onPress: pageImport.importFromGallery },
    { name: 'pdf', icon: 'file-text', onPress: pageImport.importDocument },
  ] as const;

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text variant="label">{t('scan.pages.add')}</Text>
        {pageImport.isPending && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        )}
      </View>
      <View style={styles.row}>
        {sources.map(({ name, icon, onPress }) => (
          <Touchable
            key={name}
            aria-label={`${t('scan.pages.add')}: ${t(`scan.sources.${name}`)}`}
            disabled={pageImport.isPending}
            onPress={() => onPress()}
            style={[styles.button, { backgroundColor: colors.primaryMuted }]}
          >
            <Icon name={icon} color="primary" />
            <Text variant="label" color="primary" maxFontSizeMultiplier={1.4}>
              {t(`scan.sources.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
});
