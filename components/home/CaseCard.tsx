import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { CaseBanner } from '@/components/case/CaseBanner';
import { openCase } from '@/components/case/routes';
import { useDraftPhase } from '@/components/drafts/useDraftPhase';
import { Badge, Touchable } from '@/components/ui';
import { countDaysLeft } from '@/lib/deadline';
import { formatDaysLeft } from '@/lib/format';
import { useDraftStore, useTodayStore } from '@/store';
import { useDraft } from '@/store/drafts/hooks';

import { CardFooter, CardHeader } from './CardParts';

export function CaseCard({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const { id, status, unreadCount } = caseView;
  const title = caseView.employerName ?? t('caseScreen.untitled');
  const hasRescan = useDraftStore((state) => id in state.draftsById) && !caseView.handover;
  const rescanPhase = useDraftPhase(useDraft(id));
  const statusLabel = t(hasRescan ? `drafts.${rescanPhase}.status` : `home.status.${status}`);
  const actionLabel = t(hasRescan ? `drafts.${rescanPhase}.action` : `home.action.${status}`);
  const unreadLabel = unreadCount > 0 ? t('home.unreadCount', { count: unreadCount }) : null;
  const deadlineLabel = caseView.claimFiledDate
    ? t('deadline.claimFiled')
    : formatDaysLeft(t, countDaysLeft(caseView.deadlineDate, today));

  const header = <CardHeader title={title} status={statusLabel} />;
  const footer = (
    <CardFooter label={unreadLabel ? t('home.openChat') : actionLabel}>
      {unreadLabel && <Badge label={unreadLabel} tone="accent" icon="message-circle" />}
    </CardFooter>
  );

  return (
    <Touchable
      aria-label={[title, deadlineLabel, statusLabel, unreadLabel].filter(Boolean).join(', ')}
      onPress={() => openCase(id, unreadLabel ? 'chat' : 'result')}
    >
      <CaseBanner caseView={caseView} header={header} footer={footer} />
    </Touchable>
  );
}
