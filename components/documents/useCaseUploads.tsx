import { useState } from 'react';
import { useShallow } from 'zustand/shallow';

import type { ChatMessage } from '@/api/generated';
import { useOutboxStore } from '@/store';

import { FileSourceSheet } from './FileSourceSheet';

/** The case's outgoing messages, and the sheet that answers a document request with a file. */
export function useCaseUploads(caseId: string) {
  const sendMessage = useOutboxStore((state) => state.sendMessage);
  const outgoingMessages = useOutboxStore(
    useShallow((state) => state.outgoingMessages.filter((message) => message.caseId === caseId)),
  );
  const [request, setRequest] = useState<ChatMessage | null>(null);

  const sourceSheet = request && (
    <FileSourceSheet
      title={request.body}
      photoName={request.body}
      isOpen
      onClose={() => setRequest(null)}
      onPick={(file) => sendMessage({ caseId, body: '', file, answeredRequestId: request.id })}
    />
  );

  return { outgoingMessages, answerRequest: setRequest, sourceSheet };
}
