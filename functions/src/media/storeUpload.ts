import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';

import { CommandError } from '@/domain/errors';
import { getMediaUrl, type MediaUpload } from '@/domain/posts/media';

import { assertFeatureAllowed } from '../accounts/authorizeCaller';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { consumeRateLimit } from '../core/rateLimit';
import { posts } from '../posts/collections';

import { countFaces } from './countFaces';
import { hasQrCode } from './hasQrCode';
import { media, writeRenditions } from './mediaRecords';
import { normalizePhoto } from './normalizePhoto';
import { renderArtwork } from './renderArtwork';

const UPLOAD_LIMIT = { name: 'upload', maxCount: 30, windowMs: millisecondsInHour };
const UNATTACHED_LIFETIME_HOURS = 24;

/** Counts faces on the photo alone, so that drawn faces and stickers never count. */
async function getCheckedPhoto({ kind, photoBase64 }: MediaUpload): Promise<Buffer | null> {
  if (photoBase64 === null) return null;
  const photo = await normalizePhoto(Buffer.from(photoBase64, 'base64'));
  if (!photo)
    throw new CommandError('photoInvalid', 'photoBase64 is not a complete JPEG, PNG or WebP image.');

  const faceCount = await countFaces(photo);
  if (kind === 'selfie' && faceCount > 1) throw new CommandError('selfieHasSeveralFaces');
  if (kind === 'art' && faceCount > 0) throw new CommandError('backgroundHasFace');
  return photo;
}

/**
 * Renders and stores an artwork, and returns its media URL. The document itself is discarded, so
 * erased strokes reach no one. Repeating an upload returns the first one's URL.
 */
export async function storeUpload({ account, now }: CommandContext, upload: MediaUpload): Promise<string> {
  const { postId, kind, artwork } = upload;
  if ((await media.find(postId))?.ownerId === account.id) return getMediaUrl(postId);

  assertFeatureAllowed(account, kind === 'selfie' ? 'sharingSelfies' : 'posting', now);
  await consumeRateLimit(UPLOAD_LIMIT, account.id, now);
  const images = await renderArtwork(artwork, await getCheckedPhoto(upload));
  const record = {
    ownerId: account.id,
    kind,
    // The rendered image omits the GIFs, and the post stores their positions.
    gifs: artwork.gifs,
    hasPhoto: artwork.hasPhoto,
    hasQrCode: await hasQrCode(images.full),
    expiresAt: addHours(now, UNATTACHED_LIFETIME_HOURS),
  };

  await firestore.runTransaction(async (transaction) => {
    const [existing, post] = await Promise.all([
      media.find(postId, transaction),
      posts.find(postId, transaction),
    ]);
    if (existing?.ownerId === account.id) return;
    if (existing || post) throw new CommandError('forbidden', `postId ${postId} is already in use.`);
    transaction.create(media.doc(postId), record);
    writeRenditions(transaction, postId, images);
  });
  return getMediaUrl(postId);
}
