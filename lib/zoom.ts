export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** `rotation` is a multiple of 90 degrees. */
export function rotateSize({ width, height }: Size, rotation: number): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Rotates `point` clockwise around the origin, with the y axis pointing down. */
export function rotatePoint({ x, y }: Point, rotation: number): Point {
  const angle = (rotation * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Returns the largest size with the aspect ratio of `content` that fits into `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const factor = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * factor, height: content.height * factor };
}

/** Limits the offset so that the content cannot be moved past the viewport's edges. */
export function clampOffset({ scale, x, y }: Zoom, content: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** Multiplies the scale by `factor`, keeping the content under the viewport's `anchor` in place. */
export function scaleZoom(zoom: Zoom, factor: number, anchor: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const anchorX = anchor.x - viewport.width / 2;
  const anchorY = anchor.y - viewport.height / 2;
  return {
    scale,
    x: anchorX - ((anchorX - zoom.x) * scale) / zoom.scale,
    y: anchorY - ((anchorY - zoom.y) * scale) / zoom.scale,
  };
}
