import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import {
  Button,
  ErrorNotice,
  Header,
  Heading,
  IconTile,
  playHaptic,
  RichText,
  Screen,
  useAsyncAction,
  useIsShortScreen,
  useToast,
} from '@/components/ui';
import { SIGN_IN_CODE_LENGTH } from '@/lib/signIn';
import { type ErrorCode, translateError } from '@/locales/translateError';

import { CodeField } from './CodeField';

interface CodeEntryProps {
  /** The address that the code was sent to. */
  email: string;
  submitLabel: string;
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** The screen that takes a code from an e-mail. */
export function CodeEntry({ email, submitLabel, onVerify, onResend }: CodeEntryProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isShortScreen = useIsShortScreen();
  const [code, setCode] = useState('');
  const [fieldErrorCode, setFieldErrorCode] = useState<ErrorCode>();

  const verification = useAsyncAction(async (enteredCode: string) => {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setFieldErrorCode('code_incomplete');
    try {
      await onVerify(enteredCode);
      playHaptic('success');
    } catch (error) {
      if (toApiError(error).code !== 'invalid_code') throw error;
      playHaptic('error');
      setCode('');
      setFieldErrorCode('invalid_code');
    }
  });

  const resending = useAsyncAction(async () => {
    await onResend();
    changeCode('');
    showToast(t('auth.codeResent'));
  });

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setFieldErrorCode(undefined);
    verification.clearError();
    resending.clearError();
  }

  const footer = (
    <>
      <ErrorNotice error={resending.error ?? verification.error} />
      <Button
        label={verification.error ? t('common.retry') : submitLabel}
        isLoading={verification.isPending}
        onPress={() => verification.run(code)}
      />
      <Button
        label={t('auth.resendCode')}
        variant="text"
        isLoading={resending.isPending}
        onPress={resending.run}
      />
    </>
  );

  return (
    <Screen header={<Header />} footer={footer}>
      {!isShortScreen && <IconTile icon="mail" tone="primary" size="medium" />}
      <Heading variant="headline">{t('auth.codeTitle')}</Heading>
      <RichText color="textMuted" strongColor="text">
        {t('auth.codeMessage', { email })}
      </RichText>
      <CodeField
        code={code}
        onChange={changeCode}
        onComplete={verification.run}
        error={fieldErrorCode && translateError(t, fieldErrorCode)}
      />
    </Screen>
  );
}
