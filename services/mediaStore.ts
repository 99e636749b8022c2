import { type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { CommandError, getErrorCode } from '@/domain/errors';
import { getMediaId, type MediaUpload, type Rendition } from '@/domain/posts/media';

import { toCommandError } from './firebase/errors';

const REQUEST_TIMEOUT_MS = 90_000;

/** An `expo-image` source. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

/** Every method rejects with a `CommandError`. */
export interface MediaStore {
  /** Resolves to the media URL. `onProgress` receives 0 to 1. Repeating an upload returns the same URL. */
  upload: (file: MediaUpload, onProgress?: (progress: number) => void) => Promise<string>;
  /** Discards an upload that no post uses. */
  remove: (url: string) => Promise<void>;
  get: (url: string, rendition?: Rendition) => Promise<MediaSource>;
}

export function createMediaStore(functionsUrl: string, getIdToken: () => Promise<string>): MediaStore {
  const http = create({ baseURL: functionsUrl, timeout: REQUEST_TIMEOUT_MS });
  const getHeaders = async (): Promise<Record<string, string>> => ({
    Authorization: `Bearer ${await getIdToken()}`,
  });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return (await http.request<Body>({ ...config, headers: await getHeaders() })).data;
    } catch (error) {
      if (!isAxiosError(error)) throw toCommandError(error);
      throw new CommandError(
        error.response ? getErrorCode(error.response.data) : 'unreachable',
        error.message,
      );
    }
  }

  return {
    upload: async (file, onProgress) => {
      const { url } = await sendRequest<{ url: string }>({
        method: 'POST',
        url: 'uploadMedia',
        data: file,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return url;
    },
    remove: async (url) =>
      void (await sendRequest({ method: 'DELETE', url: `deleteMedia/${getMediaId(url)}` })),
    get: async (url, rendition = 'feed') => ({
      uri: `${functionsUrl}/${url}?rendition=${rendition}`,
      cacheKey: `${url}/${rendition}`,
      // Offline, an expired token cannot be refreshed, but the disk cache can still answer.
      headers: await getHeaders().catch(() => ({})),
    }),
  };
}
