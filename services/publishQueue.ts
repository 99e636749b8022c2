import { doc, type Firestore } from 'firebase/firestore';

import type { Draft } from '@/domain/drafts/schema';
import { getPostContent } from '@/domain/drafts/sharing';
import { CommandError, getErrorCode } from '@/domain/errors';
import { getMediaUrl } from '@/domain/posts/media';
import { type Post, postSchema } from '@/domain/posts/schema';

import type { Services } from '.';
import { readDraftPicture } from './drafts';
import { fetchDocument, type LiveQuery, watchDocument } from './firebase/reads';
import { createPost } from './posts';

/** The part of the progress bar that the upload fills; the rest is the server's rendering and the post. */
const UPLOAD_PROGRESS = { start: 0.1, end: 0.85 };

interface SendOptions {
  onProgress: (progress: number) => void;
  /** Checked before each request, which would otherwise carry the next user's sign-in. */
  isOwnerSignedIn: () => boolean;
  /** Called before the post is requested. Resolves to false if the author has canceled the draft. */
  markNonCancelable: () => Promise<boolean>;
}

/** Uploads a draft's picture and creates its post. Each step is repeatable for the same `draft.postId`. */
export async function sendDraft(
  { fileStore, mediaStore, firestore, sendCommand }: Services,
  draft: Draft,
  { onProgress, isOwnerSignedIn, markNonCancelable }: SendOptions,
): Promise<void> {
  const { kind, ownerId, postId, challengeId, textStyle } = draft;
  const assertOwnerSignedIn = (): void => {
    if (!isOwnerSignedIn()) throw new CommandError('sessionEnded');
  };

  const { start, end } = UPLOAD_PROGRESS;
  onProgress(start);
  if (kind !== 'text') {
    const picture = await readDraftPicture(fileStore, draft);
    // The author sees a repaired picture on the canvas before anyone else does.
    if (!picture || picture.isRepaired) {
      throw new CommandError('artworkInvalid', `A file of draft ${draft.id} is missing or corrupt.`);
    }
    const { artwork, photoUri } = picture;
    const photoBase64 = photoUri && photoUri.slice(photoUri.indexOf(',') + 1);
    assertOwnerSignedIn();
    await mediaStore.upload({ postId, kind, artwork, photoBase64 }, (progress) =>
      onProgress(start + progress * (end - start)),
    );
  }

  assertOwnerSignedIn();
  if (!(await markNonCancelable())) {
    // After a failure the server purges the upload within a day.
    if (kind !== 'text') await mediaStore.remove(getMediaUrl(postId)).catch(() => {});
    return;
  }

  assertOwnerSignedIn();
  onProgress(end);
  const { caption, tags, groupId } = getPostContent(draft);
  if (challengeId !== null) await sendCommand('enterChallenge', { postId, challengeId, caption, tags });
  else await createPost(firestore, ownerId, { id: postId, kind, caption, tags, groupId, textStyle });
}

/** Rejects when the server cannot say. */
export function hasPost(firestore: Firestore, postId: string): Promise<boolean> {
  return fetchDocument(postSchema, doc(firestore, 'posts', postId)).then(
    () => true,
    (error: unknown) => (getErrorCode(error) === 'notFound' ? false : Promise.reject(error)),
  );
}

export function watchSentPost(firestore: Firestore, postId: string): LiveQuery<Post | null> {
  return watchDocument(postSchema, doc(firestore, 'posts', postId));
}
