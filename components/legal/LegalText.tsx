import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LegalDocument } from '@/api/generated';
import { Notice, Section, spacing, Text } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { addBreakHints } from '@/lib/lineBreaks';
import { useLanguage } from '@/locales/useLanguage';

export function LegalText({ document }: { document: LegalDocument }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      {document.summary && <Notice tone="primary" icon="shield" message={document.summary} />}
      {document.sections.map(({ heading, paragraphs, items }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {addBreakHints(paragraph)}
            </Text>
          ))}
          {items.map((item) => (
            <View key={item} style={styles.item}>
              <Text aria-hidden color="primary">
                •
              </Text>
              <Text selectable style={styles.itemText}>
                {addBreakHints(item)}
              </Text>
            </View>
          ))}
        </Section>
      ))}
      <Text variant="small" color="textMuted">
        {t('settings.legal.updatedOn', { date: formatDate(document.updatedDate, language) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
});
