import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CaseView } from '@/api/generated';
import { openCorrection, openFacts } from '@/components/case/routes';
import { useCanCorrect } from '@/components/correction/useCanCorrect';
import { Button, KeyValueRow, ListRow, radius, shadows, spacing, useTheme } from '@/components/ui';

import type { EvidenceSubject } from './useEvidenceSubject';

/** What the highlighted passage says and what follows from it, docked under the page. */
export function ComparisonPanel({
  caseView,
  subject,
}: {
  caseView: CaseView;
  subject: EvidenceSubject;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const canCorrect = useCanCorrect(caseView);
  const topic = subject.finding?.correctionTopic;

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <ListRow
          icon={subject.icon}
          tone={subject.tone}
          title={subject.headline}
          subtitle={subject.caption}
        />
        <View style={styles.rows}>
          {subject.comparison.map(({ label, value }) => (
            <KeyValueRow key={label + value} label={label} value={value} />
          ))}
          {canCorrect && subject.finding && (
            <Button
              label={t('evidence.correct')}
              variant="secondary"
              size="compact"
              onPress={() =>
                topic ? openCorrection(caseView.id, topic.code) : openFacts(caseView.id)
              }
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '50%',
    // The page continues behind the rounded corners.
    marginTop: -radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  rows: { gap: spacing.md },
});
