import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { ErrorCode } from '@/locales/translateError';

import { type EncodedImage, reencodeImage } from './images';
import { trackSystemActivity } from './systemActivity';

const MAX_FILE_BYTES = 20 * 2 ** 20;
const PDF_TYPE = 'application/pdf';
const IMAGE_TYPES = [
  'image/jpeg',
  'image/jpg',
  'image/png',
  'image/heic',
  'image/heif',
  'image/webp',
];
// Android's JPEG encoder turns transparent pixels black, which hides black print. The server lays
// a PNG over white.
const TRANSPARENT_TYPES = ['image/png', 'image/webp'];

/** A file as the camera or a picker delivers it. */
export interface PickedFile {
  uri: string;
  name?: string;
  mimeType?: string;
  size?: number;
}

/** A file in the cache, ready to upload. */
export type PreparedFile =
  ({ kind: 'image' } & EncodedImage) | { kind: 'pdf'; uri: string; name: string };

export class RefusedFileError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'RefusedFileError';
  }
}

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, mimeType, fileSize }) => ({ uri, mimeType, size: fileSize }));
}

/** Opens the gallery, which needs no permission. Returns nothing if the user cancels. */
export async function pickImages(selectionLimit: number): Promise<PickedFile[]> {
  const result = await trackSystemActivity(
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    }),
  );
  return toPickedFiles(result);
}

/** Returns, once, what was picked while Android had destroyed the app's activity. */
export async function takePendingImages(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? toPickedFiles(result) : [];
}

/** Opens the file browser for a PDF or an image. Returns nothing if the user cancels. */
export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await trackSystemActivity(
    getDocumentAsync({ type: [PDF_TYPE, ...IMAGE_TYPES] }),
  );
  return assets ?? [];
}

/** Rejects with a `RefusedFileError` if the file is too large, of another type or damaged. */
export async function prepareFile(file: PickedFile): Promise<PreparedFile> {
  const { uri, name = '', mimeType = '', size = 0 } = file;
  if (size > MAX_FILE_BYTES) {
    const message = `size must be at most ${MAX_FILE_BYTES} bytes, got ${size}`;
    throw new RefusedFileError('file_too_large', message);
  }
  if (mimeType === PDF_TYPE) return { kind: 'pdf', uri, name };
  if (mimeType && !IMAGE_TYPES.includes(mimeType)) {
    throw new RefusedFileError('unsupported_file_type', `mimeType ${mimeType} is not supported`);
  }
  const outputType = TRANSPARENT_TYPES.includes(mimeType) ? 'image/png' : 'image/jpeg';
  try {
    return { kind: 'image', ...(await reencodeImage(uri, outputType)) };
  } catch (cause) {
    throw new RefusedFileError('damaged_file', 'The image could not be decoded', { cause });
  }
}
