import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEGAL_PAGES } from '@/components/legal/pages';
import { fonts, spacing, Text, Touchable } from '@/components/ui';

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          aria-label={t(`auth.${page}`)}
          onPress={() => router.push(`/legal/${page}`)}
          style={styles.link}
        >
          <Text variant="caption" color="primary" style={styles.label}>
            {t(`auth.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  link: { justifyContent: 'center' },
  label: { fontFamily: fonts.semiBold },
});
