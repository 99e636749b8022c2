import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { ModerationCase, TargetType } from '@/domain/moderation/schema';
import type { NotificationType } from '@/domain/notifications';
import type { Post } from '@/domain/posts/schema';

import { users } from '../accounts/collections';
import { challenges } from '../challenges/collections';
import { comments } from '../comments/collections';
import { uncountComment } from '../comments/publishComment';
import { groups } from '../groups/collections';
import { messages } from '../messages/collections';
import { getNotificationId, notifications } from '../notifications/writeNotification';
import { posts } from '../posts/collections';
import { quizzes } from '../quizzes/collections';
import { reports } from '../reports/collections';
import { parseSubjectKey } from '../reports/reportCases';

/** Returns decided content to `pending`, or returns false when it is gone. Reads and then writes. */
type ReopenContent = (transaction: Transaction, moderationCase: ModerationCase) => Promise<boolean>;

const PENDING_FIELDS = { state: 'pending', rejectReason: null } as const;

export function deleteNotifications(
  transaction: Transaction,
  userId: string,
  refId: string,
  types: NotificationType[],
): void {
  for (const type of types) transaction.delete(notifications.doc(getNotificationId({ userId, type, refId })));
}

/** A child may enter a challenge again after a rejection, and must not end up with two entries. */
export async function isReplacedEntry(transaction: Transaction, post: Post): Promise<boolean> {
  if (post.challengeId === null) return false;
  const entries = await posts.list(
    posts.ref.where('authorId', '==', post.authorId).where('challengeId', '==', post.challengeId),
    transaction,
  );
  return entries.some(({ createdAt }) => createdAt > post.createdAt);
}

const reopenPost: ReopenContent = async (transaction, { targetId: postId }) => {
  const post = await posts.find(postId, transaction);
  if (!post || post.state === 'removed' || (await isReplacedEntry(transaction, post))) return false;
  if (post.state === 'published') {
    transaction.update(users.doc(post.authorId), { postCount: FieldValue.increment(-1) });
  }
  transaction.update(posts.doc(postId), { ...PENDING_FIELDS, publishedAt: null });
  deleteNotifications(transaction, post.authorId, postId, ['postApproved', 'postRejected']);
  return true;
};

const reopenComment: ReopenContent = async (transaction, { targetId: commentId }) => {
  const comment = await comments.find(commentId, transaction);
  if (!comment?.text) return false;
  uncountComment(transaction, comment);
  transaction.update(comments.doc(commentId), PENDING_FIELDS);
  deleteNotifications(transaction, comment.authorId, comment.postId, ['commentRejected']);
  return true;
};

const reopenMessage: ReopenContent = async (transaction, { targetId: messageId }) => {
  if (!(await messages.find(messageId, transaction))?.text) return false;
  transaction.update(messages.doc(messageId), PENDING_FIELDS);
  return true;
};

const reopenGroup: ReopenContent = async (transaction, { targetId: groupId }) => {
  if (!(await groups.find(groupId, transaction))?.ownerId) return false;
  transaction.update(groups.doc(groupId), PENDING_FIELDS);
  return true;
};

const reopenQuiz: ReopenContent = async (transaction, { targetId: quizId }) => {
  const quiz = await quizzes.find(quizId, transaction);
  if (!quiz?.authorId || !['published', 'rejected'].includes(quiz.state)) return false;
  transaction.update(quizzes.doc(quizId), PENDING_FIELDS);
  deleteNotifications(transaction, quiz.authorId, quizId, ['quizApproved', 'quizRejected']);
  return true;
};

const reopenChallenge: ReopenContent = async (transaction, { targetId: challengeId }) => {
  const challenge = await challenges.find(challengeId, transaction);
  if (!challenge?.authorId || !['open', 'rejected'].includes(challenge.state)) return false;
  transaction.update(challenges.doc(challengeId), PENDING_FIELDS);
  deleteNotifications(transaction, challenge.authorId, challengeId, [
    'challengeApproved',
    'challengeRejected',
  ]);
  return true;
};

const reopenReports: ReopenContent = async (transaction, { targetId: subjectKey, decidedAt }) => {
  const { targetType, targetId } = parseSubjectKey(subjectKey);
  const subjectReports = await reports.list(
    reports.ref.where('targetType', '==', targetType).where('targetId', '==', targetId),
    transaction,
  );
  // The other dismissed reports belong to earlier decisions, which stand.
  const caseReports = subjectReports.filter(
    (report) => report.state === 'dismissed' && report.decidedAt === decidedAt,
  );
  for (const { id, reporterId } of caseReports) {
    transaction.update(reports.doc(id), { state: 'open', decidedAt: FieldValue.delete() });
    deleteNotifications(transaction, reporterId, id, ['reportReviewed']);
  }
  return true;
};

export const CONTENT_REOPENERS: Partial<Record<TargetType, ReopenContent>> = {
  challenge: reopenChallenge,
  comment: reopenComment,
  group: reopenGroup,
  message: reopenMessage,
  post: reopenPost,
  quiz: reopenQuiz,
  report: reopenReports,
};
