import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Draft } from '@/store/drafts/draft';

import { describeRefusal } from './describeRefusal';

export function RefusalNotice({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const message = describeRefusal(t, draft);
  return message ? <Notice tone="danger" message={message} /> : null;
}
