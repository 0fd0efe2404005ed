import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { LocalFile } from './adapters/types';
import {
  pickDocuments,
  type PickedFile,
  pickImages,
  prepareFile,
  RefusedFileError,
} from './filePicking';
import { IMAGE_EXTENSIONS } from './images';
import { trackSystemActivity } from './systemActivity';

export type AttachmentSource = 'camera' | 'gallery' | 'files';

async function takePhoto(): Promise<PickedFile[]> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new RefusedFileError('camera_denied', 'The camera permission was not granted');
  }
  const { assets } = await trackSystemActivity(launchCameraAsync({ mediaTypes: 'images' }));
  return (assets ?? []).map(({ uri }) => ({ uri }));
}

const PICKERS = { camera: takePhoto, gallery: () => pickImages(1), files: pickDocuments };

/**
 * Returns a PDF, JPEG or PNG, or null if the user cancels. A photo has no name of its own and gets
 * `photoName`. Rejects with a `RefusedFileError`.
 */
export async function pickAttachment(
  source: AttachmentSource,
  photoName: string,
): Promise<LocalFile | null> {
  const [pickedFile] = await PICKERS[source]();
  if (!pickedFile) return null;

  const file = await prepareFile(pickedFile);
  if (file.kind === 'pdf') return { uri: file.uri, name: file.name, mimeType: 'application/pdf' };
  // The server reads a slash as the end of a directory.
  const stem = pickedFile.name?.replace(/\.\w+$/, '') ?? photoName.replace(/[\\/]/g, '-');
  return {
    uri: file.uri,
    name: `${stem}.${IMAGE_EXTENSIONS[file.mimeType]}`,
    mimeType: file.mimeType,
  };
}
