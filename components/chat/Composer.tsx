import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentRequestSheet } from '@/components/documents/DocumentRequestSheet';
import { FileSourceSheet } from '@/components/documents/FileSourceSheet';
import { getFileTypeName } from '@/components/documents/fileTypes';
import { CharacterCounter, Footnote, IconButton, spacing, Text } from '@/components/ui';
import { MAX_MESSAGE_LENGTH } from '@/lib/chat';
import { countCharacters } from '@/lib/textLength';
import { useComposerStore, useOutboxStore } from '@/store';

import { FileLabel } from './FileLabel';
import { MessageInput } from './MessageInput';
import { useOwnRole } from './parties';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 400;

/** It alone subscribes to the typed text, so a keystroke renders nothing else. */
export function Composer({ caseId, isConnected }: { caseId: string; isConnected: boolean }) {
  const { t } = useTranslation();
  const isLawyer = useOwnRole() === 'lawyer';
  const text = useComposerStore((state) => state.textsByCaseId[caseId] ?? '');
  const file = useComposerStore((state) => state.filesByCaseId[caseId]);
  const setText = useComposerStore((state) => state.setText);
  const setFile = useComposerStore((state) => state.setFile);
  const sendComposedMessage = useOutboxStore((state) => state.sendComposedMessage);
  const [openSheet, setOpenSheet] = useState<'source' | 'request' | null>(null);

  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const canSend = isConnected && !isTooLong && Boolean(text.trim() || file);

  return (
    <>
      {!isConnected && <Footnote>{t('chat.offline')}</Footnote>}
      {file && (
        <View style={styles.accessory}>
          <FileLabel
            name={file.name}
            mimeType={file.mimeType}
            details={getFileTypeName(file.mimeType)}
          />
          <IconButton icon="x" label={t('chat.removeFile')} onPress={() => setFile(caseId, null)} />
        </View>
      )}
      {characterCount >= COUNTER_THRESHOLD && (
        <View style={styles.accessory}>
          <Text variant="caption" color="danger" aria-live="polite" style={styles.error}>
            {isTooLong ? t('chat.tooLong') : ''}
          </Text>
          <CharacterCounter text={text} limit={MAX_MESSAGE_LENGTH} />
        </View>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="plus"
          tone="neutral"
          label={t('chat.attach')}
          isDisabled={!isConnected}
          onPress={() => setOpenSheet('source')}
        />
        <MessageInput value={text} onChangeText={(value) => setText(caseId, value)} />
        <IconButton
          icon="arrow-up"
          tone="solid"
          label={t('chat.send')}
          isDisabled={!canSend}
          onPress={() => sendComposedMessage(caseId)}
        />
      </View>
      <FileSourceSheet
        title={t('chat.attach')}
        isOpen={openSheet === 'source'}
        onClose={() => setOpenSheet(null)}
        onPick={(pickedFile) => setFile(caseId, pickedFile)}
        onRequestDocument={isLawyer ? () => setOpenSheet('request') : undefined}
      />
      <DocumentRequestSheet
        caseId={caseId}
        isOpen={openSheet === 'request'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  error: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
