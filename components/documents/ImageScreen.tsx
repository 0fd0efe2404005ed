import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, IconButton, Screen } from '@/components/ui';
import type { Size } from '@/lib/zoom';

import { useShareFile } from './useShareFile';
import { ZoomableImage } from './ZoomableImage';

interface ImageScreenProps {
  path: string;
  title: string;
  /** Enables sharing. */
  file?: { name: string; mimeType: string };
  size?: Size;
  rotation?: number;
  footer?: ReactNode;
}

export function ImageScreen({ path, title, file, size, rotation, footer }: ImageScreenProps) {
  const { t } = useTranslation();
  const share = useShareFile();
  const shareButton = file && (
    <IconButton
      icon="share"
      label={t('documents.share')}
      isDisabled={share.isPending}
      onPress={() => share.run(path, file.name, file.mimeType)}
    />
  );
  return (
    <Screen
      background="surfaceMuted"
      isScrollable={false}
      header={<Header leading="close" title={title} action={shareButton} />}
      footer={footer}
    >
      <ZoomableImage key={path} path={path} label={title} size={size} rotation={rotation} />
    </Screen>
  );
}
