import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { useOwnRole } from '@/components/chat/parties';
import { useIsConnected } from '@/components/chat/useIsConnected';
import { Button, Footnote } from '@/components/ui';
import { useOutboxStore } from '@/store';

import { DocumentRequestSheet } from './DocumentRequestSheet';
import { FileSourceSheet } from './FileSourceSheet';

export function AddDocumentButton({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { id: caseId, status } = caseView;
  const isLawyer = useOwnRole() === 'lawyer';
  const isConnected = useIsConnected();
  const sendMessage = useOutboxStore((state) => state.sendMessage);
  const [openSheet, setOpenSheet] = useState<'source' | 'request' | null>(null);

  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('documents.add')}
        isDisabled={!isConnected}
        onPress={() => setOpenSheet('source')}
      />
      {isLawyer ? (
        <Button
          variant="text"
          label={t('documents.request.action')}
          isDisabled={!isConnected}
          onPress={() => setOpenSheet('request')}
        />
      ) : (
        <Footnote icon={status === 'accepted' ? 'eye' : 'lock'}>
          {t(status === 'accepted' ? 'documents.sharedWithFirm' : 'documents.privateUntilAccepted')}
        </Footnote>
      )}
      <FileSourceSheet
        title={t('documents.add')}
        isOpen={openSheet === 'source'}
        onClose={() => setOpenSheet(null)}
        onPick={(file) => sendMessage({ caseId, body: '', file })}
      />
      <DocumentRequestSheet
        caseId={caseId}
        isOpen={openSheet === 'request'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
