import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { Button, type IconName, Text, TextLink, TitledCard, type Tone } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import { LeaveFirmDialog } from './LeaveFirmDialog';
import { getWaitingText } from './waitingText';
import { WithdrawDialog } from './WithdrawDialog';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Where the handover stands, on Result. Empty before a handover and once a new case continues it. */
export function HandoverStatusCard({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { handover } = caseView;
  if (!handover || handover.successorCaseId) return null;
  const { acceptedAt, outcome, firmName } = handover;
  if (!acceptedAt) return <WaitingCard caseView={caseView} />;
  if (!outcome) return <AcceptedCard caseView={caseView} acceptedAt={acceptedAt} />;
  return (
    <StatusCard
      icon={outcome === 'no_mandate' ? 'alert-triangle' : 'archive'}
      tone={outcome === 'no_mandate' ? 'issue' : 'primary'}
      title={t(`handover.outcomes.${outcome}.title`)}
      message={t(`handover.outcomes.${outcome}.message`, { firmName })}
    />
  );
}

function WaitingCard({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <StatusCard icon="clock" tone="issue" {...getWaitingText(t, caseView)}>
      <TextLink
        icon="corner-up-left"
        label={t('handover.withdrawal.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <WithdrawDialog
        caseId={caseView.id}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </StatusCard>
  );
}

function AcceptedCard({ caseView, acceptedAt }: { caseView: CaseView; acceptedAt: string }) {
  const { t } = useTranslation();
  const date = formatDate(acceptedAt, useLanguage());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const sentences = [
    t('handover.accepted.message', { date }),
    !caseView.claimFiledDate && t('handover.accepted.askWhoFiles'),
  ];
  return (
    <StatusCard
      icon="briefcase"
      tone="primary"
      title={caseView.handover?.firmName ?? ''}
      message={sentences.filter(Boolean).join(' ')}
    >
      <Button
        label={t('home.openChat')}
        icon="message-circle"
        variant="secondary"
        size="compact"
        onPress={() => router.setParams({ tab: 'chat' })}
      />
      <TextLink
        icon="log-out"
        label={t('handover.leaving.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <LeaveFirmDialog
        caseView={caseView}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </StatusCard>
  );
}

function StatusCard({ message, children, ...cardProps }: StatusCardProps) {
  return (
    <TitledCard {...cardProps}>
      <Text variant="small">{message}</Text>
      {children}
    </TitledCard>
  );
}
