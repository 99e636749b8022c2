import { FieldValue } from 'firebase-admin/firestore';

import { MAX_IN_VALUES } from '@/domain/documents';
import { toAlphanumericKey } from '@/domain/typedInput';

import { deleteAuthUser, syncAuthUser } from '../accounts/authUsers';
import { accounts, recoveryCodes, signInCodes, usernames } from '../accounts/collections';
import { removeUserContent } from '../accounts/removeUserContent';
import { challenges } from '../challenges/collections';
import { comments } from '../comments/collections';
import { removeCommentsByAuthor } from '../comments/removeComment';
import { deleteInBatches, readPages, updateInBatches } from '../core/batches';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { eraseMedia, media } from '../media/mediaRecords';
import { auditLog } from '../moderation/auditLog';
import { moderationCases } from '../moderation/cases';
import { notifications } from '../notifications/writeNotification';
import { parentSessions } from '../parents/parentSessions';
import { countLike, likeCounts, likes } from '../posts/countLike';
import { reports } from '../reports/collections';
import { parseSubjectKey } from '../reports/reportCases';

import { anonymizeMentions } from './anonymizeMentions';
import { accountDeletions } from './collections';
import { deleteWithCases } from './deleteWithCases';
import { MESSAGES_SOURCE, POSTS_SOURCE, queryUserData, USER_DATA_SOURCES } from './userData';

/** Each upload takes three writes, and a transaction stays under 500. */
const MEDIA_PAGE_SIZE = 150;

/** Disables the sign-in and takes posts, messages and comments out of everyone's view. Idempotent. */
export async function hideContent(childId: string): Promise<void> {
  await syncAuthUser(childId);
  await updateInBatches(queryUserData(POSTS_SOURCE, childId).where('state', 'in', ['pending', 'published']), {
    state: 'removed',
    isScreened: true,
  });
  await deleteInBatches(queryUserData(MESSAGES_SOURCE, childId));
  await removeCommentsByAuthor(childId);
}

/** A post is deleted after everything that refers to it, so a resumed run still finds those documents. */
async function erasePosts(childId: string): Promise<void> {
  for await (const page of readPages(queryUserData(POSTS_SOURCE, childId), MAX_IN_VALUES)) {
    const postIds = page.map(({ id }) => id);
    await Promise.all([
      deleteWithCases('comment', comments.ref.where('postId', 'in', postIds)),
      deleteInBatches(likes.ref.where('postId', 'in', postIds)),
      deleteInBatches(notifications.ref.where('refId', 'in', postIds)),
      updateInBatches(challenges.ref.where('winnerPostId', 'in', postIds), { winnerPostId: null }),
    ]);
    // After the likes, whose late trigger would otherwise count them again.
    await deleteInBatches(likeCounts.ref.where('postId', 'in', postIds));
    await Promise.all(page.map(({ ref }) => ref.delete()));
  }
}

async function eraseUploads(childId: string): Promise<void> {
  for await (const page of readPages(media.ref.where('ownerId', '==', childId), MEDIA_PAGE_SIZE)) {
    await firestore.runTransaction(async (transaction) => {
      for (const { id } of page) eraseMedia(transaction, id);
    });
  }
}

/** Corrects each `likeCount` here, so that the deleted likes' triggers find nothing to write. */
async function withdrawLikes(childId: string): Promise<void> {
  await deleteInBatches(likes.ref.where('userId', '==', childId));
  await forEachDocument(likeCounts.ref.where('userId', '==', childId), (likeCount) =>
    countLike(likeCount.get('postId'), childId, likeCount.createTime.toMillis()),
  );
}

/** Deletes other users' reports of the child's profile and content. */
async function eraseReceivedReports(childId: string): Promise<void> {
  const reportCases = moderationCases.ref
    .where('authorId', '==', childId)
    .where('targetType', '==', 'report');
  await forEachDocument(reportCases, async (reportCase) => {
    const { targetType, targetId } = parseSubjectKey(reportCase.get('targetId'));
    if (targetType !== 'user') await deleteInBatches(reports.ref.where('targetId', '==', targetId));
  });
  await forEachDocument(reports.ref.where('targetId', '==', childId), async (report) => {
    // The reporter's notification and throttle hold the report's id, which contains `childId`.
    await deleteInBatches(notifications.ref.where('refId', '==', report.id));
    const throttle = accounts.doc(report.get('reporterId')).collection('throttles').doc('reports');
    await firestore.batch().delete(throttle).delete(report.ref).commit();
  });
}

async function removeFromAccounts(childId: string): Promise<void> {
  for (const field of ['friendIds', 'hiddenUserIds']) {
    await updateInBatches(accounts.ref.where(field, 'array-contains', childId), {
      [field]: FieldValue.arrayRemove(childId),
    });
  }
}

function anonymizeAuditEntries(childId: string): Promise<void> {
  return updateInBatches(auditLog.ref.where('subjectId', '==', childId), {
    subjectId: null,
    targetId: null,
    detail: '',
  });
}

async function eraseUserData(childId: string): Promise<void> {
  for (const source of USER_DATA_SOURCES) await deleteInBatches(queryUserData(source, childId));
  for (const subcollection of await accounts.doc(childId).listCollections()) {
    await deleteInBatches(subcollection);
  }
}

/** Each step is idempotent, so an interrupted run starts again from the first. */
const ERASURE_STEPS: ((childId: string) => Promise<void>)[] = [
  hideContent,
  eraseReceivedReports,
  erasePosts,
  eraseUploads,
  removeUserContent,
  withdrawLikes,
  removeFromAccounts,
  anonymizeAuditEntries,
  eraseUserData,
  anonymizeMentions,
  deleteAuthUser,
];

export async function eraseAccount(childId: string, deletedParentId: string | null): Promise<void> {
  const { username } = await accounts.get(childId);
  for (const runStep of ERASURE_STEPS) await runStep(childId);
  if (deletedParentId !== null) {
    await deleteInBatches(parentSessions.ref.where('parentId', '==', deletedParentId));
    await deleteAuthUser(deletedParentId);
  }

  // Last and atomic: until here a resumed run can read the account, and no one can take the username.
  await firestore
    .batch()
    .delete(accounts.doc(childId))
    .delete(usernames.doc(toAlphanumericKey(username)))
    .delete(signInCodes.doc(childId))
    .delete(recoveryCodes.doc(childId))
    .delete(accountDeletions.doc(childId))
    .commit();
}
