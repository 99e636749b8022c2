import { type DocumentSnapshot, GrpcStatus } from 'firebase-admin/firestore';

import { type Account, toAuthor } from '@/domain/accounts/schema';
import { parseDocument } from '@/domain/documents';
import { FLOOD_LIMIT, getFloodPauseMs } from '@/domain/messages/flooding';
import {
  EMPTY_MESSAGE_CONTENT,
  formatMessageContent,
  type Message,
  messageSchema,
} from '@/domain/messages/schema';
import type { RejectReason } from '@/domain/moderation/rejectReasons';
import type { ScreeningResult } from '@/domain/screening/categories';
import { screenMessage } from '@/domain/screening/screenMessage';

import { accounts } from '../accounts/collections';
import { firestore } from '../core/firebase';
import { openCase } from '../moderation/cases';
import { getBlockReason, screenMissedDocuments } from '../moderation/screening';
import { buildUsernameIndex } from '../privacy/usernameIndex';

import { messages } from './collections';

/** The author's preceding messages in the same Group, oldest first. */
async function listPreviousMessages({ groupId, authorId, sentAt }: Message): Promise<Message[]> {
  const newestFirst = await messages.list(
    messages.ref
      .where('groupId', '==', groupId)
      .where('authorId', '==', authorId)
      .where('sentAt', '<', new Date(sentAt))
      .orderBy('sentAt', 'desc')
      .limit(FLOOD_LIMIT.maxCount),
  );
  return newestFirst.reverse();
}

function findRejectReason(
  message: Message,
  previousMessages: Message[],
  screening: ScreeningResult,
): RejectReason | null {
  if (screening.verdict === 'block') return getBlockReason(screening.category);
  const hasUnknownPicture = formatMessageContent(message) === '';
  const sendTimes = previousMessages.map(({ sentAt }) => sentAt);
  return hasUnknownPicture || getFloodPauseMs(sendTimes, message.sentAt) > 0 ? 'spam' : null;
}

function buildScreenedFields(author: Account): Pick<Message, 'isScreened' | 'author'> {
  return { isScreened: true, author: toAuthor(author) };
}

function holdForReview(
  message: Message,
  author: Account,
  screening: ScreeningResult,
  now: number,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if ((await messages.find(message.id, transaction))?.isScreened !== false) return;
    const summary = { title: 'Chat message', text: message.text };
    openCase(
      transaction,
      { targetType: 'message', targetId: message.id, author, screening, ...summary },
      now,
    );
    transaction.update(messages.doc(message.id), {
      ...buildUsernameIndex('messages', message),
      ...buildScreenedFields(author),
    });
  });
}

/**
 * Publishes a clean message, rejects and erases a blocked one, and sends the rest to a moderator.
 * Idempotent. Readers wait for this, so the common path is two round trips and no transaction.
 */
export async function screenNewMessage(snapshot: DocumentSnapshot, now: number): Promise<void> {
  if (snapshot.get('isScreened') !== false) return;
  const message = parseDocument(messageSchema, snapshot);
  const [author, previousMessages] = await Promise.all([
    accounts.find(message.authorId),
    listPreviousMessages(message),
  ]);
  // The message is erased with its author's account, and a failure here would be retried for days.
  if (!author) return;

  const previousTexts = previousMessages.map(({ text }) => text);
  const screening = screenMessage(message.text, previousTexts);
  // Before the flood check, so that a child at risk always reaches a moderator.
  if (screening.verdict === 'review') return holdForReview(message, author, screening, now);

  const rejectReason = findRejectReason(message, previousMessages, screening);
  const outcome = rejectReason
    ? ({ state: 'rejected', rejectReason, ...EMPTY_MESSAGE_CONTENT } as const)
    : ({ state: 'published', ...buildUsernameIndex('messages', message) } as const);
  await messages
    .doc(message.id)
    .update({ ...outcome, ...buildScreenedFields(author) }, { lastUpdateTime: snapshot.updateTime })
    .catch((error) => {
      // The message changed after `snapshot`: it is already screened or removed.
      if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    });
}

export function screenMissedMessages(now: number): Promise<void> {
  return screenMissedDocuments(
    messages.ref,
    async (id) => screenNewMessage(await messages.doc(id).get(), now),
    now,
  );
}
