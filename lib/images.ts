import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import { type CropArea, toPixelRectangle } from './cropArea';
import { rotateSize, type Size } from './zoom';

// An A4 page at about 200 dpi, which text recognition still reads well.
const MAX_IMAGE_SIDE = 2400;
const JPEG_QUALITY = 0.85;

export const IMAGE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' } as const;

export type ImageType = keyof typeof IMAGE_EXTENSIONS;

export interface EncodedImage extends Size {
  uri: string;
  mimeType: ImageType;
}

async function saveImage(
  context: ImageManipulatorContext,
  mimeType: ImageType,
): Promise<EncodedImage> {
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  try {
    return { ...(await image.saveAsync({ format, compress: JPEG_QUALITY })), mimeType };
  } finally {
    image.release();
    context.release();
  }
}

/** Returns an upright image in the cache, with no side above `MAX_IMAGE_SIDE`. Reads HEIC too. */
export async function reencodeImage(uri: string, mimeType: ImageType): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  // The size that a picker reports can ignore the EXIF orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  const scale = MAX_IMAGE_SIDE / Math.max(width, height);
  if (scale < 1) {
    context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
  }
  return saveImage(context, mimeType);
}

/** Rotates `image` clockwise by a multiple of 90 `degrees`, then crops it to `area`. */
export function transformImage(
  image: EncodedImage,
  degrees: number,
  area: CropArea,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(image.uri);
  if (degrees !== 0) context.rotate(degrees);
  return saveImage(
    context.crop(toPixelRectangle(area, rotateSize(image, degrees))),
    image.mimeType,
  );
}
