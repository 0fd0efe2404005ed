import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radius, shadows, sizes, useTheme } from '@/components/ui';
import { type Corner, type CropArea, moveCorner } from '@/lib/cropArea';
import type { Size } from '@/lib/zoom';

const CORNERS = (['top', 'bottom'] as const).flatMap((vertical) =>
  (['left', 'right'] as const).map((horizontal): Corner => ({ vertical, horizontal })),
);
const ACCESSIBILITY_STEP = 0.05;

interface CropFrameProps {
  /** The displayed size of the image, which the frame covers. */
  size: Size;
  area: CropArea;
  onChange: (area: CropArea) => void;
}

/** Dims what is cropped away, and has a draggable handle at each corner. */
export function CropFrame({ size, area, onChange }: CropFrameProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draggedArea, setDraggedArea] = useState<CropArea | null>(null);
  const { width, height } = size;
  const edges = draggedArea ?? area;

  function createDragGesture(corner: Corner) {
    const getArea = ({
      translationX,
      translationY,
    }: {
      translationX: number;
      translationY: number;
    }) => moveCorner(area, corner, translationX / width, translationY / height);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDraggedArea(getArea(event)))
      .onEnd((event) => onChange(getArea(event)))
      .onFinalize(() => setDraggedArea(null));
  }

  function moveInward(corner: Corner, distance: number) {
    const deltaX = corner.horizontal === 'left' ? distance : -distance;
    onChange(moveCorner(area, corner, deltaX, corner.vertical === 'top' ? distance : -distance));
  }

  const shadeStyle = {
    ...size,
    borderColor: colors.scrim,
    borderLeftWidth: edges.left * width,
    borderTopWidth: edges.top * height,
    borderRightWidth: (1 - edges.right) * width,
    borderBottomWidth: (1 - edges.bottom) * height,
  };

  return (
    <View style={styles.frame}>
      <View style={shadeStyle}>
        <View style={[styles.outline, { borderColor: colors.accent }]} />
      </View>
      {CORNERS.map((corner) => (
        <GestureDetector
          key={corner.vertical + corner.horizontal}
          gesture={createDragGesture(corner)}
        >
          <View
            accessible
            role="slider"
            aria-label={t(`scan.crop.corners.${corner.vertical}.${corner.horizontal}`)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(edges[corner.horizontal] * 100)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              moveInward(
                corner,
                actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
              )
            }
            style={[
              styles.handle,
              { left: edges[corner.horizontal] * width, top: edges[corner.vertical] * height },
            ]}
          >
            <View style={[styles.dot, { backgroundColor: colors.accent }]} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android delivers no touches outside a view, so the frame has room for the handles.
  frame: { position: 'absolute', padding: sizes.touchTarget / 2 },
  outline: { flex: 1, borderWidth: 2 },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 22, height: 22, borderRadius: radius.pill, boxShadow: shadows.control },
});
