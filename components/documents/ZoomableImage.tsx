import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ErrorState, spacing, useTheme } from '@/components/ui';
import { fitSize, NO_ZOOM, type Point, rotatePoint, rotateSize, type Size } from '@/lib/zoom';

import { AuthenticatedImage } from './AuthenticatedImage';
import { useZoom } from './useZoom';

/** The space around the image before it is zoomed. */
export const IMAGE_MARGIN = spacing.lg;
const DEFAULT_FOCUS_SCALE = 1.6;
const DEFAULT_SIZE = { width: 210, height: 297 };

interface ZoomableImageProps {
  /** The image's path on the server. Give the component a `key` if it can change. */
  path: string;
  label: string;
  /** The stored image's size. Without it the size is taken from the loaded image. */
  size?: Size;
  /** Clockwise degrees, a multiple of 90. */
  rotation?: number;
  /** The point to zoom to, as fractions of the stored image before `rotation`. */
  focus?: Point & { scale?: number };
  /** Covers exactly the stored image, and zooms and rotates with it. */
  children?: ReactNode;
}

/** Fills its parent with an image that can be pinched, panned and double-tapped. */
export function ZoomableImage({ path, size, children, ...props }: ZoomableImageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [viewport, setViewport] = useState<Size | null>(null);
  const [loadedSize, setLoadedSize] = useState<Size | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={styles.error}>
        <ErrorState error="network" onRetry={() => setHasFailed(false)} />
      </View>
    );
  }
  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setViewport(layout)}
    >
      {viewport && (
        <ZoomArea {...props} size={size ?? loadedSize ?? DEFAULT_SIZE} viewport={viewport}>
          <AuthenticatedImage
            path={path}
            // A bitmap that is reduced to the view's size would blur when zoomed.
            allowDownscaling={false}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setLoadedSize(source)}
            onError={() => setHasFailed(true)}
          />
          {loadedSize && <View style={StyleSheet.absoluteFill}>{children}</View>}
        </ZoomArea>
      )}
      {!loadedSize && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface ZoomAreaProps extends Omit<ZoomableImageProps, 'path'> {
  size: Size;
  viewport: Size;
}

function ZoomArea({ label, size, viewport, rotation = 0, focus, children }: ZoomAreaProps) {
  const uprightSize = fitSize(rotateSize(size, rotation), {
    width: viewport.width - 2 * IMAGE_MARGIN,
    height: viewport.height - 2 * IMAGE_MARGIN,
  });
  const imageSize = rotateSize(uprightSize, rotation);
  const target = focus ? getFocusZoom(focus, imageSize, rotation) : NO_ZOOM;
  const { gesture, style } = useZoom(uprightSize, viewport, target);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.area}>
        <Animated.View style={style}>
          <View style={[imageSize, styles.image, { transform: [{ rotate: `${rotation}deg` }] }]}>
            {children}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function getFocusZoom(focus: Point & { scale?: number }, imageSize: Size, rotation: number) {
  const { scale = DEFAULT_FOCUS_SCALE } = focus;
  const offset = {
    x: (0.5 - focus.x) * imageSize.width * scale,
    y: (0.5 - focus.y) * imageSize.height * scale,
  };
  return { scale, ...rotatePoint(offset, rotation) };
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { pointerEvents: 'none' },
  error: { flex: 1, paddingHorizontal: spacing.screen },
});
