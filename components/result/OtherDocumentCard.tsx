import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView, ReportKind } from '@/api/generated';
import { isFixedTermEndConfirmed } from '@/components/case/CaseBanner';
import { openCorrection } from '@/components/case/routes';
import { useCanCorrect } from '@/components/correction/useCanCorrect';
import { Button, type IconName, Paragraphs, spacing, TitledCard } from '@/components/ui';
import { addBreakHints } from '@/lib/lineBreaks';

const KIND_ICONS: Partial<Record<ReportKind['documentKind'], IconName>> = {
  termination_agreement: 'pen-tool',
  warning: 'alert-triangle',
  resignation_confirmation: 'log-out',
  fixed_term_end: 'calendar',
};

/** Leads the result of a document that is no dismissal, and is empty for a dismissal. */
export function OtherDocumentCard({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const canCorrect = useCanCorrect(caseView);
  const kind = caseView.analysis?.kind;
  if (!kind || kind.documentKind === 'dismissal') return null;
  const needsConfirmation =
    kind.documentKind === 'fixed_term_end' && !isFixedTermEndConfirmed(caseView);

  return (
    <TitledCard
      icon={KIND_ICONS[kind.documentKind] ?? 'help-circle'}
      tone="unclear"
      title={addBreakHints(kind.title)}
    >
      <Paragraphs>{kind.explanation}</Paragraphs>
      {canCorrect && (
        <View style={styles.buttons}>
          <Button
            label={t(needsConfirmation ? 'result.confirmFixedTerm' : 'result.correctKind')}
            variant="secondary"
            size="compact"
            onPress={() => openCorrection(caseView.id, 'kind')}
          />
          {/* Pages cannot change after a handover. */}
          {caseView.status === 'analysed' && (
            <Button
              label={t('result.rescan')}
              variant="text"
              size="compact"
              onPress={() =>
                router.push({ pathname: '/scan/pages', params: { caseId: caseView.id } })
              }
            />
          )}
        </View>
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs, marginBottom: -spacing.xs } });
