import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/components/ui';
import { clampOffset, NO_ZOOM, scaleZoom, type Size, type Zoom } from '@/lib/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: MOTION_DURATION_MS };

/** Returns the viewport's gesture and the content's style. The content moves to each new `target`. */
export function useZoom(content: Size, viewport: Size, target: Zoom) {
  const zoom = useSharedValue<Record<keyof Zoom, number>>(NO_ZOOM);
  const { scale, x, y } = clampOffset(target, content, viewport);

  useEffect(() => {
    zoom.set(withTiming({ scale, x, y }, TIMING));
  }, [zoom, scale, x, y]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scaled = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
    zoom.set(clampOffset(scaled, content, viewport));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const current = zoom.get();
      const moved = { scale: current.scale, x: current.x + changeX, y: current.y + changeY };
      zoom.set(clampOffset(moved, content, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((tap) => {
      const factor = zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      const scaled = scaleZoom(zoom.get(), factor, tap, viewport);
      zoom.set(withTiming({ ...clampOffset(scaled, content, viewport) }, TIMING));
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.get().x },
      { translateY: zoom.get().y },
      { scale: zoom.get().scale },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style };
}
