import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { Footnote, ListGroup, ListRow, ScreenBody, StatusView } from '@/components/ui';
import { canHandOver } from '@/lib/handover';

import { HandoverButton } from './HandoverButton';

const BENEFIT_ICONS = { specialists: 'award', privacy: 'eye-off', costs: 'check-circle' } as const;
const BENEFITS = ['specialists', 'privacy', 'costs'] as const;

/** The chat tab before any handover. */
export function InvitationTab({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const footer = canHandOver(caseView) ? (
    <HandoverButton caseView={caseView} />
  ) : (
    <Footnote icon="clock">{t('handover.invitation.afterAnalysis')}</Footnote>
  );

  return (
    <ScreenBody footer={footer}>
      <StatusView
        icon="message-circle"
        title={t('handover.invitation.title')}
        message={t('handover.invitation.message')}
      />
      <ListGroup>
        {BENEFITS.map((benefit) => (
          <ListRow
            key={benefit}
            icon={BENEFIT_ICONS[benefit]}
            title={t(`handover.invitation.${benefit}.title`)}
            subtitle={t(`handover.invitation.${benefit}.subtitle`)}
          />
        ))}
      </ListGroup>
    </ScreenBody>
  );
}
