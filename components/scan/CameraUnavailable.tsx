import { useTranslation } from 'react-i18next';

import { Button, Header, Screen, StatusView } from '@/components/ui';
import { useAdapters } from '@/lib/adapters/context';

import type { PageImport } from './usePageImport';

interface CameraUnavailableProps {
  cause: 'denied' | 'failed';
  pageImport: PageImport;
}

export function CameraUnavailable({ cause, pageImport }: CameraUnavailableProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();

  const footer = (
    <>
      {cause === 'denied' && <Button label={t('scan.openSettings')} onPress={openSystemSettings} />}
      <Button
        label={t('scan.chooseFromGallery')}
        icon="image"
        variant={cause === 'denied' ? 'secondary' : 'primary'}
        isLoading={pageImport.isPending}
        onPress={pageImport.importFromGallery}
      />
      <Button
        label={t('scan.choosePdf')}
        variant="text"
        isDisabled={pageImport.isPending}
        onPress={pageImport.importDocument}
      />
    </>
  );

  return (
    <Screen header={<Header leading="close" />} footer={footer}>
      <StatusView
        icon="camera-off"
        title={t(`scan.${cause}.title`)}
        message={t(`scan.${cause}.message`)}
      />
    </Screen>
  );
}
