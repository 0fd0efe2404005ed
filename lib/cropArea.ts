import { clamp } from './clamp';
import type { Size } from './zoom';

/** The edges, as fractions of the image's width and height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

export const FULL_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_SIDE_FRACTION = 0.2;

/** Moves `corner` by fractions of the image. The area stays inside it and keeps a minimum size. */
export function moveCorner(
  area: CropArea,
  corner: Corner,
  deltaX: number,
  deltaY: number,
): CropArea {
  const { left, top, right, bottom } = area;
  return {
    ...area,
    ...(corner.horizontal === 'left'
      ? { left: clamp(left + deltaX, 0, right - MIN_SIDE_FRACTION) }
      : { right: clamp(right + deltaX, left + MIN_SIDE_FRACTION, 1) }),
    ...(corner.vertical === 'top'
      ? { top: clamp(top + deltaY, 0, bottom - MIN_SIDE_FRACTION) }
      : { bottom: clamp(bottom + deltaY, top + MIN_SIDE_FRACTION, 1) }),
  };
}

/** Returns the same part of the image after a clockwise rotation by 90 degrees. */
export function rotateArea({ left, top, right, bottom }: CropArea): CropArea {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

export function toPixelRectangle(area: CropArea, { width, height }: Size) {
  const originX = Math.round(area.left * width);
  const originY = Math.round(area.top * height);
  return {
    originX,
    originY,
    width: Math.round(area.right * width) - originX,
    height: Math.round(area.bottom * height) - originY,
  };
}
