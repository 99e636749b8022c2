import type { Transaction } from 'firebase-admin/firestore';

import { toAuthor } from '@/domain/accounts/schema';
import type { ModerationCase } from '@/domain/moderation/schema';
import { getMediaUrl } from '@/domain/posts/media';
import { hasImage, type Post } from '@/domain/posts/schema';
import { screenPostText } from '@/domain/posts/screenPostText';

import { accounts } from '../accounts/collections';
import { firestore } from '../core/firebase';
import { media } from '../media/mediaRecords';
import { openCase } from '../moderation/cases';
import { getBlockReason } from '../moderation/screening';
import { buildUsernameIndex } from '../privacy/usernameIndex';

import { posts } from './collections';
import { publishPost, rejectPost } from './publishPost';

export const POST_KIND_LABELS: Record<Post['kind'], string> = {
  art: 'Drawing',
  selfie: 'Selfie',
  text: 'Text post',
  challenge_entry: 'Challenge entry',
  quiz_share: 'Quiz result',
};

/** Returns what a moderator is shown of the post's upload, or null for a post without an image. */
export async function findCaseImage(transaction: Transaction, post: Post): Promise<ModerationCase['image']> {
  if (!hasImage(post)) return null;
  const { gifs, hasPhoto, hasQrCode } = await media.get(post.id, transaction);
  return { mediaUrl: getMediaUrl(post.id), gifs, hasPhoto, hasQrCode };
}

/** Publishes clean text, rejects and erases blocked text, and sends the rest to a moderator. Idempotent. */
export function screenPost(postId: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const post = await posts.find(postId, transaction);
    if (!post || post.isScreened) return;
    const author = await accounts.get(post.authorId, transaction);
    const image = await findCaseImage(transaction, post);

    const screening = screenPostText(post);
    if (screening.verdict === 'block') {
      rejectPost(transaction, post, getBlockReason(screening.category), now);
      transaction.update(posts.doc(postId), { caption: '', tags: [] });
    } else if (screening.verdict === 'review' || image) {
      const content = { title: POST_KIND_LABELS[post.kind], text: post.caption, tags: post.tags, image };
      openCase(transaction, { targetType: 'post', targetId: postId, author, screening, ...content }, now);
    } else {
      await publishPost(transaction, post, now);
    }

    if (image) transaction.update(media.doc(postId), { expiresAt: null });
    transaction.update(posts.doc(postId), {
      ...(screening.verdict !== 'block' && buildUsernameIndex('posts', post)),
      isScreened: true,
      author: toAuthor(author),
      mediaUrl: image?.mediaUrl ?? null,
      gifs: image?.gifs ?? [],
    });
  });
}
