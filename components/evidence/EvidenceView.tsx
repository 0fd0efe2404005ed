import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import { listEvidence } from '@/components/result/findings';
import { Header, ScreenFrame, SegmentedControl, spacing, StatusView } from '@/components/ui';

import { ComparisonPanel } from './ComparisonPanel';
import { PassageViewer } from './PassageViewer';
import { useEvidenceSubject } from './useEvidenceSubject';

export function EvidenceView({
  caseView,
  subjectCode,
}: {
  caseView: CaseView;
  subjectCode: string;
}) {
  const { t } = useTranslation();
  const [selectedPageId, setSelectedPageId] = useState<string>();
  const { analysis, pages } = caseView;
  const subject = useEvidenceSubject(analysis, subjectCode);
  const evidence = analysis && subject ? listEvidence(analysis, subject.factNames) : [];
  const markedPages = pages.filter(({ id }) => evidence.some(({ pageId }) => pageId === id));
  const page = markedPages.find(({ id }) => id === selectedPageId) ?? markedPages.at(0);

  const pageTabs = markedPages.length > 1 && (
    <SegmentedControl
      kind="tabs"
      label={t('evidence.pages')}
      options={markedPages.map((markedPage) => ({
        value: markedPage.id,
        label: t('evidence.pageNumber', { number: pages.indexOf(markedPage) + 1 }),
      }))}
      value={page?.id}
      onChange={setSelectedPageId}
    />
  );

  return (
    <ScreenFrame
      background="surfaceMuted"
      header={
        <Header leading="close" title={subject?.title}>
          {pageTabs}
        </Header>
      }
    >
      {page ? (
        <PassageViewer caseView={caseView} page={page} evidence={evidence} />
      ) : (
        <View style={styles.empty}>
          <StatusView
            icon="file-text"
            title={t('evidence.noPassageTitle')}
            message={t('result.noPassage')}
          />
        </View>
      )}
      {subject && <ComparisonPanel caseView={caseView} subject={subject} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ empty: { flex: 1, paddingHorizontal: spacing.screen } });
