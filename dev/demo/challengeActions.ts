// What users do in challenges, through the product's own server functions. The demo and the tests share these.
import { randomUUID } from 'node:crypto';

import type { Account } from '@/domain/accounts/schema';
import type { Artwork } from '@/domain/artwork/schema';
import { enterChallenge } from '@/functions/src/challenges/enterChallenge';
import { storeUpload } from '@/functions/src/media/storeUpload';
import { posts } from '@/functions/src/posts/collections';
import { screenPost } from '@/functions/src/posts/screenPost';

import { completeScreening } from './triggers';

/** Uploads a drawing, enters it and screens it, and returns the id of the pending post. */
export async function submitEntry(
  account: Account,
  challengeId: string,
  { artwork, caption = '', tags = [] }: { artwork: Artwork; caption?: string; tags?: string[] },
  now = Date.now(),
): Promise<string> {
  const postId = randomUUID();
  // The real time keeps a backdated upload from being purged before its post exists.
  await storeUpload({ account, now: Date.now() }, { postId, kind: 'art', artwork, photoBase64: null });
  await enterChallenge({ account, now }, { postId, challengeId, caption, tags });
  await completeScreening(posts.doc(postId), () => screenPost(postId, now));
  return postId;
}
