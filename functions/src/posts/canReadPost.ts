import type { Account } from '@/domain/accounts/schema';
import type { Post } from '@/domain/posts/schema';

import { firestore } from '../core/firebase';

/** Whether the user belongs to the Group. Everyone belongs to Community, whose `groupId` is null. */
async function isInAudience(userId: string, groupId: string | null): Promise<boolean> {
  return groupId === null || (await firestore.doc(`groupMembers/${groupId}_${userId}`).get()).exists;
}

/** The post read rule of `firestore.rules`, plus blocking, which a rule cannot apply to a query. */
export async function canReadPost(account: Account, post: Post): Promise<boolean> {
  if (post.authorId === account.id) return true;
  if (post.state !== 'published' || account.hiddenUserIds.includes(post.authorId)) return false;
  return isInAudience(account.id, post.groupId);
}
