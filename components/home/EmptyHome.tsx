import { useTranslation } from 'react-i18next';

import { CaptureIllustration, Footnote, StatusView } from '@/components/ui';

export function EmptyHome() {
  const { t } = useTranslation();
  return (
    <StatusView
      illustration={<CaptureIllustration />}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    >
      <Footnote icon="lock">{t('home.privacy')}</Footnote>
    </StatusView>
  );
}
