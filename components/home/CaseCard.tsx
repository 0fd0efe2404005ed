import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { CaseBanner } from '@/components/case/CaseBanner';
import { openCase } from '@/components/case/routes';
import { Badge, Touchable } from '@/components/ui';
import { countDaysLeft } from '@/lib/deadline';
import { formatDaysLeft } from '@/lib/format';
import { useTodayStore } from '@/store';

import { CardFooter, CardHeader } from './CardParts';

export function CaseCard({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const { id, status, unreadCount } = caseView;
  const title = caseView.employerName ?? t('caseScreen.untitled');
  const statusLabel = t(`home.status.${status}`);
  const unreadLabel = unreadCount > 0 ? t('home.unreadCount', { count: unreadCount }) : null;
  const deadlineLabel = caseView.claimFiledDate
    ? t('deadline.claimFiled')
    : formatDaysLeft(t, countDaysLeft(caseView.deadlineDate, today));

  const header = <CardHeader title={title} status={statusLabel} />;
  const footer = (
    <CardFooter label={unreadLabel ? t('home.openChat') : t(`home.action.${status}`)}>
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
