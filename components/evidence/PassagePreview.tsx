import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView, Evidence } from '@/api/generated';
import { openEvidence } from '@/components/case/routes';
import { IconTile, radius, spacing, Touchable, useTheme } from '@/components/ui';

import { PassageViewer } from './PassageViewer';

interface PassagePreviewProps {
  caseView: CaseView;
  /** As in `openEvidence`. */
  subject: string;
  evidence: Evidence[];
}

/** A strip of the page around the passage, which opens the whole page. Empty without a passage. */
export function PassagePreview({ caseView, subject, evidence }: PassagePreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const page = caseView.pages.find(({ id }) => id === evidence[0]?.pageId);
  if (!page) return null;
  return (
    <Touchable
      aria-label={t('result.showPassage')}
      onPress={() => openEvidence(caseView.id, subject)}
      style={[styles.preview, { backgroundColor: colors.surfaceMuted, borderColor: colors.border }]}
    >
      <View aria-hidden style={styles.page}>
        <PassageViewer caseView={caseView} page={page} evidence={evidence} />
      </View>
      <View style={styles.icon}>
        <IconTile icon="maximize-2" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { height: 150, overflow: 'hidden', borderRadius: radius.card, borderWidth: 1 },
  page: { flex: 1, pointerEvents: 'none' },
  icon: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
