import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaseView } from '@/api/generated';
import { CaseBanner } from '@/components/case/CaseBanner';
import { SelfFilingOffer } from '@/components/filing/SelfFilingOffer';
import { Button, Footnote, ScreenBody, StatusView } from '@/components/ui';
import { useCaseStore } from '@/store';

import { getWaitingText } from './waitingText';
import { WithdrawDialog } from './WithdrawDialog';

/** The chat tab of a case that waits in the pool. */
export function WaitingTab({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const loadCase = useCaseStore((state) => state.loadCase);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const footer = (
    <Button
      label={t('handover.withdrawal.action')}
      variant="text"
      onPress={() => setIsDialogOpen(true)}
    />
  );

  return (
    <ScreenBody footer={footer} onRefresh={() => loadCase(caseView.id)}>
      <View>
        <StatusView icon="clock" tone="issue" {...getWaitingText(t, caseView)} />
      </View>
      <CaseBanner caseView={caseView} />
      <SelfFilingOffer caseView={caseView} isAlwaysVisible />
      <Footnote icon="message-circle">{t('handover.waiting.notification')}</Footnote>
      <WithdrawDialog
        caseId={caseView.id}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </ScreenBody>
  );
}
