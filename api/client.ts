import { create as createAxios, type AxiosAdapter } from 'axios';

import type { DownloadOptions, FileStore } from '@/lib/adapters/types';

import { ApiError, createStatusError, toApiError } from './errors';
import { createClient, type Client } from './generated/client';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiOptions {
  baseUrl: string;
  /** Null for the routes that need no session. */
  token: string | null;
  files: FileStore;
  getLanguage(): string;
  onUnauthorized?(): void;
  /** Cancels running and later requests. */
  signal?: AbortSignal;
  httpAdapter?: AxiosAdapter;
}

interface FileSource {
  uri: string;
  headers: Record<string, string>;
}

export interface Api {
  /** Pass it to each generated function: `getAccount({ client })`. Failures are `ApiError`s. */
  client: Client;
  /** Returns the `source` of an image that the server serves at `path`. */
  getFileSource(path: string): FileSource;
  /** Saves the response of `path` as a temporary file and returns its URI. */
  downloadFile(path: string, fileName: string, options?: DownloadOptions): Promise<string>;
}

function toDownloadError(error: unknown): ApiError {
  // The file system reports an HTTP status only in its message.
  const status = /status:? (\d{3})/.exec(String(error))?.[1];
  return status
    ? createStatusError(Number(status))
    : new ApiError('network', 'Download failed without a response', { cause: error });
}

export function createApi(options: ApiOptions): Api {
  const { baseUrl, token, files, getLanguage, onUnauthorized, signal, httpAdapter } = options;

  const getHeaders = () => ({
    'Accept-Language': getLanguage(),
    ...(token && { Authorization: `Bearer ${token}` }),
  });

  function rejectWith(error: ApiError): never {
    // A wrong sign-in code has status 401 too, but leaves the session valid.
    if (error.code === 'unauthorized') onUnauthorized?.();
    throw error;
  }

  const instance = createAxios({ timeout: REQUEST_TIMEOUT_MS, signal, adapter: httpAdapter });
  instance.interceptors.request.use((config) => {
    config.headers.set(getHeaders());
    return config;
  });
  instance.interceptors.response.use(undefined, (error) => rejectWith(toApiError(error)));

  return {
    client: createClient({ axios: instance, baseURL: baseUrl, throwOnError: true }),
    getFileSource: (path) => ({ uri: baseUrl + path, headers: getHeaders() }),
    downloadFile: (path, fileName, downloadOptions) =>
      files
        .downloadFile({ url: baseUrl + path, headers: getHeaders(), fileName, ...downloadOptions })
        .catch((error) => rejectWith(toDownloadError(error))),
  };
}
