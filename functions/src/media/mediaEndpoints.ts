import type { Account } from '@/domain/accounts/schema';
import { AUDIENCES } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/documents';
import { CommandError, parseRequest } from '@/domain/errors';
import { getMediaId, MAX_UPLOAD_BYTES, mediaUploadSchema, renditionSchema } from '@/domain/posts/media';

import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { authorizeRequest, type HttpRequest, type HttpResponse } from '../core/http';
import { canReadPost } from '../posts/canReadPost';
import { posts } from '../posts/collections';

import { eraseMedia, findRendition, media } from './mediaRecords';

export async function uploadMedia(request: HttpRequest, response: HttpResponse): Promise<void> {
  const account = await authorizeRequest(request, AUDIENCES.member);
  if (request.method !== 'POST') throw new CommandError('invalidRequest', 'The method must be POST.');
  // A chunked or compressed request's Content-Length does not give the size of its body.
  if (request.rawBody?.length > MAX_UPLOAD_BYTES) {
    throw new CommandError('artworkTooLarge', `The body exceeds ${MAX_UPLOAD_BYTES} bytes.`);
  }
  const upload = mediaUploadSchema.safeParse(request.body);
  if (!upload.success) {
    const path = upload.error.issues[0]?.path.join('.') || '(root)';
    throw new CommandError('artworkInvalid', `Invalid upload field: ${path}.`);
  }

  // Imported here, so that no other function loads sharp and the face model.
  const { storeUpload } = await import('./storeUpload');
  response.json({ url: await storeUpload({ account, now: Date.now() }, upload.data) });
}

async function canReadMedia(account: Account, mediaId: string): Promise<boolean> {
  if (account.role === 'moderator') return true;
  const post = await posts.find(mediaId);
  return post ? canReadPost(account, post) : (await media.find(mediaId))?.ownerId === account.id;
}

/** `GET /<mediaId>?rendition=feed|full`. An image that the caller may not see looks like a missing one. */
export async function serveMedia(request: HttpRequest, response: HttpResponse): Promise<void> {
  const account = await authorizeRequest(request, {
    roles: ['child', 'creator', 'moderator'],
    statuses: ['active', 'muted'],
  });
  const mediaId = parseRequest(idSchema, getMediaId(request.path));
  const rendition = parseRequest(renditionSchema.default('feed'), request.query.rendition);
  const [isReadable, bytes] = await Promise.all([
    canReadMedia(account, mediaId),
    findRendition(mediaId, rendition),
  ]);
  if (!isReadable || !bytes) throw new CommandError('notFound');

  // The photo of a signed form is erased after review, so no cache may keep it.
  const cacheControl = mediaId.startsWith('form-') ? 'no-store' : 'private, max-age=3600';
  response.vary('Authorization').set('Cache-Control', cacheControl).type('webp').send(bytes);
}

/** `DELETE /<mediaId>`: discards the caller's upload. An image on a post goes with the post instead. */
export async function deleteMedia(request: HttpRequest, response: HttpResponse): Promise<void> {
  const account = await authorizeRequest(request, AUDIENCES.member);
  if (request.method !== 'DELETE') throw new CommandError('invalidRequest', 'The method must be DELETE.');
  const mediaId = parseRequest(idSchema, getMediaId(request.path));

  await firestore.runTransaction(async (transaction) => {
    const [upload, post] = await Promise.all([
      media.find(mediaId, transaction),
      posts.find(mediaId, transaction),
    ]);
    if (!upload) return;
    if (upload.ownerId !== account.id || post) throw new CommandError('forbidden');
    eraseMedia(transaction, mediaId);
  });
  response.sendStatus(204);
}

export function purgeUnattachedUploads(now: number): Promise<void> {
  return forEachDocument(media.ref.where('expiresAt', '<=', new Date(now)), ({ id }) =>
    firestore.runTransaction(async (transaction) => {
      if (!(await posts.find(id, transaction))) eraseMedia(transaction, id);
    }),
  );
}
