import { useTranslation } from 'react-i18next';

import { translateError } from '@/locales/translateError';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** An error code or a thrown value. Nothing is shown without one. */
  error: unknown;
  onRetry?: () => void;
}

/** Says that an action failed, while the screen's content stays. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      message={translateError(t, error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
