import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { CaseAnalysis } from '@/api/generated';
import { openEvidence } from '@/components/case/routes';
import {
  ExpandableRow,
  ListGroup,
  MIN_REGULAR_WIDTH,
  Paragraphs,
  Text,
  TextLink,
} from '@/components/ui';
import { addBreakHints } from '@/lib/lineBreaks';

import { type Finding, getSubjectCode, getVerdict, listEvidence, VERDICT_STYLES } from './findings';

interface FindingListProps {
  caseId: string;
  analysis: CaseAnalysis;
  /** The checks or the attack points of `analysis`. */
  findings: Finding[];
}

export function FindingList({ caseId, analysis, findings }: FindingListProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  // With less room only some badges would fit beside their title, so all go under the summary.
  const isBadgeBesideTitle = width / fontScale >= MIN_REGULAR_WIDTH;
  return (
    <ListGroup>
      {findings.map((finding) => {
        const verdict = getVerdict(finding);
        const { icon, tone } = VERDICT_STYLES[verdict];
        return (
          <ExpandableRow
            key={finding.code}
            icon={icon}
            tone={tone}
            title={addBreakHints(finding.title)}
            subtitle={addBreakHints(finding.summary)}
            isBadgeBesideTitle={isBadgeBesideTitle}
            badge={
              'verdict' in finding ? { label: t(`result.verdict.${verdict}`), tone } : undefined
            }
          >
            <Paragraphs>{finding.explanation}</Paragraphs>
            <Text variant="label" color="textMuted">
              {finding.legalReference}
            </Text>
            {listEvidence(analysis, finding.factNames).length > 0 ? (
              <TextLink
                icon="search"
                label={t('result.showPassage')}
                onPress={() => openEvidence(caseId, getSubjectCode(finding))}
              />
            ) : (
              <Text variant="small" color="textMuted">
                {t('result.noPassage')}
              </Text>
            )}
          </ExpandableRow>
        );
      })}
    </ListGroup>
  );
}
