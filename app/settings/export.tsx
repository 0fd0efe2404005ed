import { useTranslation } from 'react-i18next';

import { ExportContents } from '@/components/settings/ExportContents';
import { useAccountExport } from '@/components/settings/useAccountExport';
import {
  Button,
  ErrorNotice,
  ErrorState,
  Header,
  Heading,
  ProgressBar,
  Screen,
  SkeletonGroup,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { formatFileSize } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useSessionStore } from '@/store';

export default function ExportScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLawyer = useSessionStore((state) => state.account?.role === 'lawyer');
  const { size, measurement, download, receivedBytes, cancelDownload } = useAccountExport();
  const header = <Header title={t('settings.export.title')} />;

  if (measurement.error) {
    return (
      <Screen header={header}>
        <ErrorState error={measurement.error} onRetry={measurement.run} />
      </Screen>
    );
  }

  const footer = download.isPending ? (
    <>
      <ProgressBar
        label={t('settings.export.progress')}
        progress={receivedBytes / (size?.sizeBytes || 1)}
      />
      <Text variant="small" color="textMuted" align="center">
        {receivedBytes > 0
          ? t('settings.export.received', { size: formatFileSize(receivedBytes, language) })
          : t('settings.export.progress')}
      </Text>
      <Button label={t('common.cancel')} variant="secondary" onPress={cancelDownload} />
    </>
  ) : (
    <>
      <ErrorNotice error={download.error} />
      <Button
        label={t('settings.export.start')}
        icon="share"
        isDisabled={!size}
        onPress={download.run}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Heading variant="title">{t('settings.export.heading')}</Heading>
      <Text color="textMuted">{t('settings.export.message')}</Text>
      {size ? (
        <ExportContents size={size} isLawyer={isLawyer} />
      ) : (
        <SkeletonGroup>
          <SkeletonRows />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
