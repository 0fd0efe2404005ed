import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import { CaseBanner } from '@/components/case/CaseBanner';
import { openFacts } from '@/components/case/routes';
import { AnswerCards } from '@/components/correction/AnswerCards';
import { PageGrid } from '@/components/documents/PageGrid';
import { ClaimFilingCard } from '@/components/filing/ClaimFilingCard';
import { EstimateCard } from '@/components/result/EstimateCard';
import { AttackPointSection, CheckSection } from '@/components/result/FindingSections';
import { OtherDocumentCard } from '@/components/result/OtherDocumentCard';
import {
  Button,
  ErrorNotice,
  Footnote,
  ListGroup,
  ListRow,
  Notice,
  ScreenBody,
  Section,
  spacing,
  useIsNarrowScreen,
} from '@/components/ui';
import { useCaseStore, useConnectionStore } from '@/store';

import { CaseArchiveSection, CaseSummaryButton } from './CaseExport';
import { ClientSection } from './ClientSection';
import { CloseCaseSheet } from './CloseCaseSheet';
import { ClosingNotice } from './ClosingNotice';
import { CorrectionNotice, CorrectionSection } from './CorrectionSection';

export function FileTab({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { id, analysis, handover, omittedPageCount } = caseView;
  const [isClosingOpen, setIsClosingOpen] = useState(false);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const loadCase = useCaseStore((state) => state.loadCase);
  const loadError = useCaseStore((state) => state.errorsByCaseId[id]);
  // On a narrow screen two regular buttons would stack, and cover much of the file.
  const buttonSize = useIsNarrowScreen() ? 'compact' : 'regular';
  const isOpen = caseView.status === 'accepted';

  const footer = (
    <View style={styles.buttons}>
      <CaseSummaryButton caseView={caseView} size={buttonSize} style={styles.button} />
      {isOpen && (
        <Button
          label={t('lawyer.closing.title')}
          size={buttonSize}
          onPress={() => setIsClosingOpen(true)}
          style={styles.button}
        />
      )}
    </View>
  );

  return (
    <ScreenBody footer={footer} isFooterRaised onRefresh={() => loadCase(id)}>
      {isOnline && <ErrorNotice error={loadError} onRetry={() => loadCase(id)} />}
      {isOpen ? <CaseBanner caseView={caseView} /> : <ClosingNotice caseView={caseView} />}
      <CorrectionNotice caseView={caseView} />
      {isOpen && <ClaimFilingCard caseView={caseView} />}
      {handover && <ClientSection handover={handover} />}
      <Section title={t('facts.clientAnswers')}>
        <AnswerCards caseView={caseView} canCorrect={false} />
      </Section>
      <OtherDocumentCard caseView={caseView} />
      {analysis && (
        <AttackPointSection caseId={id} analysis={analysis} title={t('lawyer.file.attackPoints')} />
      )}
      <Section title={t('lawyer.file.letter')}>
        <PageGrid caseView={caseView} />
        {analysis && (
          <ListGroup>
            <ListRow
              icon="list"
              title={t('lawyer.file.facts')}
              subtitle={t('lawyer.file.factsHint')}
              onPress={() => openFacts(id)}
            />
          </ListGroup>
        )}
        {omittedPageCount > 0 && (
          <Notice
            tone="unclear"
            message={t('lawyer.file.omittedPages', { count: omittedPageCount })}
          />
        )}
      </Section>
      <CorrectionSection caseView={caseView} />
      {analysis ? (
        <>
          <CheckSection caseId={id} analysis={analysis} />
          {analysis.successEstimate && (
            <Section title={t('lawyer.file.estimate')}>
              <EstimateCard analysis={analysis} />
            </Section>
          )}
          <Footnote>{t('lawyer.file.disclaimer')}</Footnote>
        </>
      ) : (
        <Notice title={t('result.noAnalysisTitle')} message={t('lawyer.file.noAnalysis')} />
      )}
      <CaseArchiveSection caseView={caseView} />
      <CloseCaseSheet
        caseView={caseView}
        isOpen={isOpen && isClosingOpen}
        onClose={() => setIsClosingOpen(false)}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
