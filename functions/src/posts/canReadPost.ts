import type { Account } from '@/domain/accounts/schema';
import type { Post } from '@/domain/posts/schema';

import { firestore } from '../core/firebase';

/** The post read rule of `firestore.rules`, plus blocking, which a rule cannot apply to a query. */
export async function canReadPost(account: Account, post: Post): Promise<boolean> {
  if (post.authorId === account.id) return true;
  if (post.state !== 'published' || account.hiddenUserIds.includes(post.authorId)) return false;
  return (
    post.groupId === null || (await firestore.doc(`groupMembers/${post.groupId}_${account.id}`).get()).exists
  );
}
