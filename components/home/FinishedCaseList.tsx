import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openCase } from '@/components/case/routes';
import { ListGroup, ListRow, Section } from '@/components/ui';

export function FinishedCaseList({ cases }: { cases: CaseView[] }) {
  const { t } = useTranslation();
  if (cases.length === 0) return null;
  return (
    <Section title={t('home.finishedCases')}>
      <ListGroup>
        {cases.map(({ id, employerName, handover, unreadCount }) => (
          <ListRow
            key={id}
            icon="archive"
            title={employerName ?? t('caseScreen.untitled')}
            subtitle={t(
              handover?.successorCaseId ? 'home.continuedElsewhere' : 'home.status.closed',
            )}
            badge={
              unreadCount > 0
                ? { label: t('home.unreadCount', { count: unreadCount }), tone: 'accent' }
                : undefined
            }
            onPress={() => openCase(id, unreadCount > 0 ? 'chat' : 'result')}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
