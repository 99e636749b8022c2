import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { gifPlacementSchema } from '@/domain/artwork/schema';
import { timestampSchema } from '@/domain/documents';
import { type Rendition, renditionSchema } from '@/domain/posts/media';

import { defineCollection } from '../core/defineCollection';

/** Keyed by post id, and created once, so an approved image cannot be replaced. */
export const media = defineCollection(
  'media',
  z.object({
    ownerId: z.string(),
    kind: z.enum(['art', 'selfie', 'consentForm']),
    gifs: z.array(gifPlacementSchema),
    hasPhoto: z.boolean(),
    hasQrCode: z.boolean(),
    /** Null once a post uses the upload. */
    expiresAt: timestampSchema.nullable(),
  }),
);

// Only this module touches the image bytes, so an object store can replace the collection.
const renditions = defineCollection('mediaRenditions', z.object({ bytes: z.instanceof(Buffer) }));

function getRenditionId(mediaId: string, rendition: Rendition): string {
  return `${mediaId}_${rendition}`;
}

export function writeRenditions(
  transaction: Transaction,
  mediaId: string,
  images: Record<Rendition, Buffer>,
): void {
  for (const rendition of renditionSchema.options) {
    transaction.set(renditions.doc(getRenditionId(mediaId, rendition)), { bytes: images[rendition] });
  }
}

export async function findRendition(mediaId: string, rendition: Rendition): Promise<Buffer | null> {
  return (await renditions.find(getRenditionId(mediaId, rendition)))?.bytes ?? null;
}

export function eraseMedia(transaction: Transaction, mediaId: string): void {
  transaction.delete(media.doc(mediaId));
  for (const rendition of renditionSchema.options) {
    transaction.delete(renditions.doc(getRenditionId(mediaId, rendition)));
  }
}
