import type { FileStore } from '@/lib/adapters/types';

const objectUrlsByPath = new Map<string, string>();
const downloadUrls = new Set<string>();

const openStorage = () => caches.open('persisted-files');

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return response.blob();
}

async function deleteAllDownloads(): Promise<void> {
  downloadUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  downloadUrls.clear();
}

/** Keeps the bytes in the browser's Cache Storage, because `blob:` URIs end with the page. */
export const files: FileStore = {
  async persistFile(sourceUri, path) {
    const storage = await openStorage();
    await storage.put(`/${path}`, new Response(await fetchBlob(sourceUri)));
    objectUrlsByPath.delete(path);
  },

  async resolveFileUri(path) {
    const storage = await openStorage();
    const response = await storage.match(`/${path}`);
    if (!response) throw new Error(`No persisted file at path ${path}`);
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await response.blob());
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  async deleteFile(path) {
    const storage = await openStorage();
    await storage.delete(`/${path}`);
  },

  async deleteDirectory(path) {
    const storage = await openStorage();
    for (const request of await storage.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) await storage.delete(request);
    }
  },

  createFilePart: async ({ uri, name, mimeType }) =>
    new File([await fetchBlob(uri)], name, { type: mimeType }),

  async downloadFile({ url, headers, signal, onProgress }) {
    const blob = await fetchBlob(url, { headers, signal });
    onProgress?.(blob.size);
    const objectUrl = URL.createObjectURL(blob);
    downloadUrls.add(objectUrl);
    return objectUrl;
  },

  saveDownload: (fileName, base64Content) =>
    files.downloadFile({ url: `data:;base64,${base64Content}`, headers: {}, fileName }),

  deleteDownload: async (uri) => URL.revokeObjectURL(uri),
  deleteAllDownloads,
  clearCaches: deleteAllDownloads,
};
