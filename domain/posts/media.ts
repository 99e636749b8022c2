import { z } from 'zod';

import { artworkSchema, isArtworkEmpty } from '../artwork/schema';

export const MAX_UPLOAD_BYTES = 8_000_000;

export const renditionSchema = z.enum(['feed', 'full']);

/** The body of `uploadMedia`. */
export const mediaUploadSchema = z
  .object({
    postId: z.uuid(),
    kind: z.enum(['art', 'selfie']),
    artwork: artworkSchema,
    photoBase64: z.string().nullable(),
  })
  .refine(({ artwork }) => !isArtworkEmpty(artwork))
  .refine(({ artwork, photoBase64 }) => artwork.hasPhoto === (photoBase64 !== null))
  .refine(({ kind, artwork }) => kind !== 'selfie' || artwork.hasPhoto);

export type MediaUpload = z.infer<typeof mediaUploadSchema>;
export type Rendition = z.infer<typeof renditionSchema>;

export function getMediaUrl(postId: string): string {
  return `serveMedia/${postId}`;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(mediaUrl.lastIndexOf('/') + 1);
}
