import type { AxiosProgressEvent } from 'axios';

// Enough for a file of 20 MB at about 300 kbit/s.
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** The generated serializer would send React Native's `{ uri, name, type }` part as a JSON string. */
function serializeMultipart(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as object)) {
    if (value !== null && value !== undefined) formData.append(name, value);
  }
  return formData;
}

/** Spread the result into every multipart call. `onProgress` receives a fraction from 0 to 1. */
export function createUploadOptions(onProgress?: (fraction: number) => void) {
  return {
    bodySerializer: serializeMultipart,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress?.(Math.min(progress, 1)),
  };
}
