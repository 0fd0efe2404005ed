import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import { CaseBanner } from '@/components/case/CaseBanner';
import { SelfFilingOffer } from '@/components/filing/SelfFilingOffer';
import { Button, Footnote, ScreenBody, StatusView } from '@/components/ui';
import { getSelfFilingReason } from '@/lib/claimProgress';
import { useCaseStore, useTodayStore } from '@/store';

import { HandoverStatusCard } from './HandoverStatusCard';
import { getWaitingText } from './waitingText';
import { WithdrawDialog } from './WithdrawDialog';

/** The chat tab of a case that waits in the pool. Once waiting is risky, filing alone comes first. */
export function WaitingTab({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const loadCase = useCaseStore((state) => state.loadCase);
  const isUrgent = useTodayStore(({ today }) => getSelfFilingReason(caseView, today) !== null);

  return (
    <ScreenBody onRefresh={() => loadCase(caseView.id)}>
      {!isUrgent && (
        <View>
          <StatusView icon="clock" tone="issue" {...getWaitingText(t, caseView)} />
        </View>
      )}
      <CaseBanner caseView={caseView} />
      <SelfFilingOffer caseView={caseView} isAlwaysVisible />
      {isUrgent && <HandoverStatusCard caseView={caseView} />}
      <Footnote icon="message-circle">{t('handover.waiting.notification')}</Footnote>
      {!isUrgent && <WithdrawButton caseId={caseView.id} />}
    </ScreenBody>
  );
}

function WithdrawButton({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View style={styles.withdrawal}>
      <Button
        label={t('handover.withdrawal.action')}
        variant="text"
        onPress={() => setIsDialogOpen(true)}
      />
      <WithdrawDialog
        caseId={caseId}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ withdrawal: { marginTop: 'auto' } });
