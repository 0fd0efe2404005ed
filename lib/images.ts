import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import { type CropArea, toPixelRectangle } from './cropArea';
import { rotateSize, type Size } from './zoom';

// An A4 page at about 200 dpi, which text recognition still reads well.
const MAX_IMAGE_SIDE = 2400;
const JPEG_QUALITY = 0.85;

export interface JpegImage extends Size {
  uri: string;
}

async function saveAsJpeg(context: ImageManipulatorContext): Promise<JpegImage> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}

/** Returns an upright JPEG in the cache, with no side above `MAX_IMAGE_SIDE`. Reads HEIC too. */
export async function reencodeImage(uri: string): Promise<JpegImage> {
  const context = ImageManipulator.manipulate(uri);
  // The size that a picker reports can ignore the EXIF orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  const scale = MAX_IMAGE_SIDE / Math.max(width, height);
  if (scale < 1) {
    context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
  }
  return saveAsJpeg(context);
}

/** Rotates `image` clockwise by a multiple of 90 `degrees`, then crops it to `area`. */
export function transformImage(
  image: JpegImage,
  degrees: number,
  area: CropArea,
): Promise<JpegImage> {
  const context = ImageManipulator.manipulate(image.uri);
  if (degrees !== 0) context.rotate(degrees);
  return saveAsJpeg(context.crop(toPixelRectangle(area, rotateSize(image, degrees))));
}
