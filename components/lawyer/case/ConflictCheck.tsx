import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FirmCase } from '@/api/generated';
import { DeadlineBanner } from '@/components/case/DeadlineBanner';
import { FiledClaimBanner } from '@/components/case/FiledClaimBanner';
import {
  ActionDialog,
  Button,
  ErrorNotice,
  Header,
  Heading,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Text,
  useAsyncAction,
} from '@/components/ui';
import { useFirmCaseStore } from '@/store';

/** Names the two parties and asks about a conflict of interest (§ 43a(4) BRAO). */
export function ConflictCheck({ firmCase }: { firmCase: FirmCase }) {
  const { t } = useTranslation();
  const { id, clientName, employerName, deadlineDate, claimFiledDate, reference } = firmCase;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const clearConflict = useFirmCaseStore((state) => state.clearConflict);
  const closeCase = useFirmCaseStore((state) => state.closeCase);
  const clearance = useAsyncAction(() => clearConflict(id));

  const footer = (
    <>
      <ErrorNotice error={clearance.error} />
      <Button
        label={t('lawyer.conflict.clear')}
        isLoading={clearance.isPending}
        onPress={clearance.run}
      />
      <Button
        label={t('lawyer.conflict.report')}
        variant="text"
        isDisabled={clearance.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('caseScreen.menuTitle', { reference })} />} footer={footer}>
      <Heading variant="title">{t('lawyer.conflict.title')}</Heading>
      <Text color="textMuted">{t('lawyer.conflict.message')}</Text>
      <ListGroup>
        <ListRow
          icon="user"
          tone="primary"
          title={clientName}
          subtitle={t('lawyer.labels.client')}
        />
        <ListRow
          icon="briefcase"
          title={employerName ?? t('lawyer.unknownEmployer')}
          subtitle={t('lawyer.labels.opponent')}
        />
      </ListGroup>
      {!employerName && <Notice tone="unclear" message={t('lawyer.conflict.unknownEmployer')} />}
      {claimFiledDate ? (
        <FiledClaimBanner claimFiledDate={claimFiledDate} deadlineDate={deadlineDate} />
      ) : (
        <DeadlineBanner deadlineDate={deadlineDate} />
      )}
      <ActionDialog
        isOpen={isDialogOpen}
        isDestructive
        title={t('lawyer.conflict.confirmTitle')}
        message={t('lawyer.conflict.confirmMessage', { clientName })}
        confirmLabel={t('lawyer.conflict.confirm')}
        onConfirm={() => closeCase(id, 'no_mandate')}
        onClose={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}
