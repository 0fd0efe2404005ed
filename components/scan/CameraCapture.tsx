import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header, IconButton, playHaptic } from '@/components/ui';
import type { PickedFile } from '@/lib/filePicking';
import { type Draft, MAX_PAGE_COUNT } from '@/store/drafts/draft';

import { CameraControls } from './CameraControls';
import { CameraUnavailable } from './CameraUnavailable';
import { DarkScreen } from './DarkScreen';
import { useCameraAccess } from './useCameraAccess';
import { usePageImport } from './usePageImport';
import { Viewfinder } from './Viewfinder';

interface CameraCaptureProps {
  draft: Draft;
  /** The page that the one photo replaces. Without it, each photo is appended. */
  replacedPageId?: string;
  onDone: () => void;
}

export function CameraCapture({ draft, replacedPageId, onDone }: CameraCaptureProps) {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const pageImport = usePageImport(draft, { replacedPageId, onPicked: onDone });
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (access === 'denied') return <CameraUnavailable cause="denied" pageImport={pageImport} />;
  if (cameraState === 'failed') return <CameraUnavailable cause="failed" pageImport={pageImport} />;

  const replacedIndex = draft.pages.findIndex(({ id }) => id === replacedPageId);
  const pageNumber = Math.min(draft.pages.length + 1, MAX_PAGE_COUNT);
  const isLastPhoto = replacedPageId !== undefined || pageNumber === MAX_PAGE_COUNT;

  async function takePhoto(): Promise<PickedFile[]> {
    playHaptic('capture');
    const photo = await cameraRef.current?.takePictureAsync();
    return photo ? [{ uri: photo.uri }] : [];
  }

  const header = (
    <Header
      leading="close"
      title={
        replacedIndex >= 0
          ? t('scan.retakePage', { pageNumber: replacedIndex + 1 })
          : t('scan.camera.title', { pageNumber, maxPageCount: MAX_PAGE_COUNT })
      }
      action={
        <IconButton
          icon="zap"
          tone={isTorchOn ? 'accent' : undefined}
          label={t(isTorchOn ? 'scan.camera.torchOff' : 'scan.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    />
  );

  return (
    <DarkScreen header={header}>
      <View style={styles.fill}>
        {access === 'granted' && isFocused && (
          <CameraView
            ref={cameraRef}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
            style={styles.fill}
          />
        )}
        <Viewfinder />
      </View>
      <CameraControls
        pageImport={pageImport}
        pageCount={replacedPageId ? 0 : draft.pages.length}
        isCameraReady={cameraState === 'ready'}
        onCapture={() => pageImport.importFiles(takePhoto, isLastPhoto ? onDone : undefined)}
        onDone={onDone}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
