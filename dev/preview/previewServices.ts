import type { DeviceServices } from '@/services';

import { previewPhotoPicker } from './previewPhotoPicker';
import { PreviewWebFrame } from './PreviewWebFrame';

const openFileCache = (): Promise<Cache> => caches.open('files');

/** Browser stand-ins for the services that need a phone. */
export const previewServices: DeviceServices = {
  sessionStorage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
  },
  fileStore: {
    read: async (path) => (await (await openFileCache()).match(path))?.text() ?? null,
    write: async (path, text) => (await openFileCache()).put(path, new Response(text)),
    remove: async (path) => void (await (await openFileCache()).delete(path)),
    list: async (directory) =>
      (await (await openFileCache()).keys()).flatMap(({ url }) => url.split(`/${directory}/`).slice(1)),
  },
  photoPicker: previewPhotoPicker,
  WebFrame: PreviewWebFrame,
};
