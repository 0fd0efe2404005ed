import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openFacts } from '@/components/case/routes';
import { ExpandableRow, ListGroup, ListRow, Paragraphs, Text, TextLink } from '@/components/ui';
import { addBreakHints } from '@/lib/lineBreaks';

import { listNotes } from './notes';

/** What the owner reaches with one more tap. */
export function ResultDetails({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { analysis } = caseView;
  const notes = analysis ? listNotes(analysis, 'details') : [];
  return (
    <ListGroup>
      <ListRow
        icon="edit-3"
        title={t(analysis ? 'result.readCorrectly' : 'caseScreen.reviewDetails')}
        subtitle={analysis ? t('result.readCorrectlyHint') : undefined}
        onPress={() => openFacts(caseView.id)}
      />
      {analysis?.kind.documentKind === 'dismissal' && (
        <ExpandableRow
          icon="file-text"
          title={addBreakHints(analysis.kind.title)}
          subtitle={t('result.kindHint')}
        >
          <Paragraphs>{analysis.kind.explanation}</Paragraphs>
        </ExpandableRow>
      )}
      {notes.length > 0 && (
        <ExpandableRow icon="info" title={t('result.notes')} subtitle={t('result.notesHint')}>
          {notes.map((note) => (
            <Paragraphs key={note.code}>{note.text}</Paragraphs>
          ))}
        </ExpandableRow>
      )}
      <ExpandableRow
        icon="copy"
        title={t('result.secondDismissal')}
        subtitle={t('result.secondDismissalHint')}
      >
        <Text variant="small">{t('result.secondDismissalText')}</Text>
        <TextLink
          icon="camera"
          label={t('result.scanSecondDismissal')}
          onPress={() => router.push('/scan')}
        />
      </ExpandableRow>
    </ListGroup>
  );
}
