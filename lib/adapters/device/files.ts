import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '../types';

const DOWNLOAD_DIRECTORY = 'downloads';

// The last four are where the Expo modules of the same name write their results.
const TEMPORARY_DIRECTORIES = [
  DOWNLOAD_DIRECTORY,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Another user may have chosen `fileName`, so it must not name a different directory. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/^\.+|[\\/:*?"<>|[\]^]/g, '_');
}

/** A directory for each download lets files of the same name coexist. */
function createDownloadDestination(fileName: string): File {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

export const files: FileStore = {
  async persistFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  async resolveFileUri(path) {
    const file = new File(Paths.document, path);
    if (!file.exists) throw new Error(`No persisted file at path ${path}`);
    return file.uri;
  },

  async deleteFile(path) {
    deleteIfPresent(new File(Paths.document, path));
  },

  async deleteDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, path));
  },

  // React Native's FormData streams such an object from disk; it is no real Blob.
  createFilePart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,

  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    const destination = createDownloadDestination(fileName);
    try {
      const file = await File.downloadFileAsync(url, destination, {
        headers,
        signal,
        onProgress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
      });
      return file.uri;
    } catch (error) {
      // Android keeps the part that has arrived.
      deleteIfPresent(destination.parentDirectory);
      throw error;
    }
  },

  async saveDownload(fileName, base64Content) {
    const file = createDownloadDestination(fileName);
    file.create();
    file.write(base64Content, { encoding: 'base64' });
    return file.uri;
  },

  async deleteDownload(uri) {
    deleteIfPresent(new File(uri).parentDirectory);
  },

  async deleteAllDownloads() {
    deleteIfPresent(new Directory(Paths.cache, DOWNLOAD_DIRECTORY));
  },

  async clearCaches() {
    for (const name of TEMPORARY_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
