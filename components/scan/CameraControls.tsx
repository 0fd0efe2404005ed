import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, IconButton, radius, spacing, Touchable, useTheme } from '@/components/ui';

import type { PageImport } from './usePageImport';

interface CameraControlsProps {
  pageImport: PageImport;
  /** The "Done" button appears with the first page. */
  pageCount: number;
  isCameraReady: boolean;
  onCapture: () => void;
  onDone: () => void;
}

export function CameraControls(props: CameraControlsProps) {
  const { pageImport, pageCount, isCameraReady, onCapture, onDone } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPending } = pageImport;

  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        <IconButton
          icon="image"
          tone="onBanner"
          label={t('scan.chooseFromGallery')}
          isDisabled={isPending}
          onPress={pageImport.importFromGallery}
        />
        <IconButton
          icon="file-text"
          tone="onBanner"
          label={t('scan.choosePdf')}
          isDisabled={isPending}
          onPress={pageImport.importDocument}
        />
      </View>
      <Touchable
        aria-label={t('scan.camera.capture')}
        aria-busy={isPending}
        disabled={!isCameraReady || isPending}
        onPress={onCapture}
        style={[
          styles.shutterRing,
          { borderColor: colors.onBanner },
          !isCameraReady && styles.disabled,
        ]}
      >
        <View style={[styles.shutter, { backgroundColor: colors.onBanner }]}>
          {isPending && <ActivityIndicator aria-hidden color={colors.camera} />}
        </View>
      </Touchable>
      <View style={[styles.side, styles.endSide]}>
        {pageCount > 0 && (
          <Button
            label={t('scan.camera.done', { pageCount })}
            size="compact"
            maxFontSizeMultiplier={1.2}
            isDisabled={isPending}
            onPress={onDone}
            style={styles.doneButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xl,
  },
  side: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  endSide: { justifyContent: 'flex-end' },
  doneButton: { flexShrink: 1, paddingHorizontal: spacing.md },
  shutterRing: { width: 76, height: 76, padding: 3, borderWidth: 4, borderRadius: radius.pill },
  shutter: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.4 },
});
