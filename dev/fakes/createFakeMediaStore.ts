import { ARTWORK_SIZE, type Artwork } from '@/domain/artwork/schema';
import { CommandError } from '@/domain/errors';
import { getMediaUrl, mediaUploadSchema } from '@/domain/posts/media';
import type { FileStore } from '@/services/fileStore';
import type { MediaStore } from '@/services/mediaStore';

/** A rough picture of the strokes; only the server renders brushes, stickers and photos. */
function createSketchUri({ background, strokes }: Artwork): string {
  const lines = strokes.map(
    ({ points, color, size }) =>
      `<polyline points="${points.join(' ')}" fill="none" stroke="${color}" stroke-width="${size}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}"><rect width="100%" height="100%" fill="${background.color}"/>${lines.join('')}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** A `MediaStore` that keeps its files on the device. */
export function createFakeMediaStore(fileStore: FileStore): MediaStore {
  return {
    upload: async (file, onProgress) => {
      if (!mediaUploadSchema.safeParse(file).success) throw new CommandError('artworkInvalid');
      const url = getMediaUrl(file.postId);
      if ((await fileStore.read(url)) === null) await fileStore.write(url, createSketchUri(file.artwork));
      onProgress?.(1);
      return url;
    },
    remove: (url) => fileStore.remove(url),
    get: async (url) => {
      const uri = await fileStore.read(url);
      if (uri === null) throw new CommandError('notFound', `No file is stored for ${url}.`);
      return { uri };
    },
  };
}
