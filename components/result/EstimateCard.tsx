import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseAnalysis } from '@/api/generated';
import { Badge, Card, Divider, radius, spacing, Text, TextLink, useTheme } from '@/components/ui';
import { formatMoneyRange } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import { listNotes } from './notes';

const ESTIMATE_LEVELS = ['low', 'medium', 'high'] as const;

interface EstimateCardProps {
  analysis: CaseAnalysis;
  /** Offers to enter the salary that the severance range lacks. */
  onAddSalary?: () => void;
}

/** The chances with their mandatory notes, and the severance range. Empty for a non-dismissal. */
export function EstimateCard({ analysis, onAddSalary }: EstimateCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { successEstimate, severanceMin, severanceMax, attackPoints } = analysis;
  if (!successEstimate) return null;
  const levelIndex = ESTIMATE_LEVELS.indexOf(successEstimate);

  return (
    <Card testID="estimate-card">
      <View style={styles.block}>
        <View style={styles.titleRow}>
          <View style={[styles.block, styles.estimate]}>
            <Text variant="small" color="textMuted">
              {t('result.chances')}
            </Text>
            <Text variant="title">{analysis.estimateLabel}</Text>
          </View>
          {attackPoints.length > 0 && (
            <Badge
              tone="issue"
              label={t('result.attackPointCount', { count: attackPoints.length })}
            />
          )}
        </View>
        <View aria-hidden style={styles.meter}>
          {ESTIMATE_LEVELS.map((level, index) => (
            <View
              key={level}
              style={[
                styles.segment,
                { backgroundColor: colors[index <= levelIndex ? 'primary' : 'border'] },
              ]}
            />
          ))}
        </View>
        {listNotes(analysis, 'estimate').map((note) => (
          <Text key={note.code} variant="small" color="textMuted">
            {note.text}
          </Text>
        ))}
      </View>
      <Divider />
      <View style={styles.block}>
        <Text variant="small" color="textMuted">
          {t('result.severance')}
        </Text>
        {severanceMin !== null && severanceMax !== null && (
          <Text variant="title">{formatMoneyRange(severanceMin, severanceMax, language)}</Text>
        )}
        <Text variant="small" color={severanceMin === null ? 'text' : 'textMuted'}>
          {analysis.severanceBasis}
        </Text>
        {onAddSalary && (
          <TextLink icon="edit-3" label={t('result.addSalary')} onPress={onAddSalary} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  estimate: { flexShrink: 1 },
  meter: { flexDirection: 'row', gap: 5, marginBottom: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill },
});
