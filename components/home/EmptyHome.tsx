import { useTranslation } from 'react-i18next';

import { CaptureIllustration, Footnote, StatusView, useIsShortScreen } from '@/components/ui';

export function EmptyHome() {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <StatusView
      icon="camera"
      illustration={isShortScreen ? undefined : <CaptureIllustration />}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    >
      <Footnote icon="lock">{t('home.privacy')}</Footnote>
    </StatusView>
  );
}
