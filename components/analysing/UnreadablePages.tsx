import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openCamera } from '@/components/scan/routes';
import { ListGroup, ListRow } from '@/components/ui';

/** Names each unreadable page with its likely cause. A press rescans only that page. */
export function UnreadablePages({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  if (!caseView.pages.some(({ problem }) => problem)) return null;
  return (
    <ListGroup>
      {caseView.pages.map(
        ({ id, problem }, index) =>
          problem && (
            <ListRow
              key={id}
              icon="camera"
              tone="issue"
              title={t('scan.retakePage', { pageNumber: index + 1 })}
              subtitle={t(`scan.problems.${problem}.advice`)}
              onPress={() => openCamera(caseView.id, id)}
            />
          ),
      )}
    </ListGroup>
  );
}
