import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, useToast } from '@/components/ui';
import { translateError } from '@/locales/translateError';
import { useSessionStore } from '@/store';

import { useSignOutWarnings } from './useSignOutWarnings';

export function SignOutRow() {
  const { t } = useTranslation();
  const showToast = useToast();
  const signOut = useSessionStore((state) => state.signOut);
  const warnings = useSignOutWarnings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function endSession() {
    setIsDialogOpen(false);
    signOut().catch((error) => showToast(translateError(t, error), 'error'));
  }

  return (
    <>
      <ListRow
        icon="log-out"
        title={t('settings.signOut.action')}
        hasChevron={false}
        onPress={warnings.length > 0 ? () => setIsDialogOpen(true) : endSession}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={t('settings.signOut.title')}
        message={warnings.join('\n\n')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={endSession}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
