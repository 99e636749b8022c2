import { subDays } from 'date-fns/subDays';

import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { EMPTY_MESSAGE_CONTENT } from '@/domain/messages/schema';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { deleteDocuments, forEachDocument } from '../core/forEachDocument';
import { ERASED_USERNAME_INDEX } from '../privacy/usernameIndex';
import { withdrawCases } from '../reports/reportCases';

import { messages } from './collections';

const RETENTION_DAYS = 90;

/** The emptied document stays, so that its id cannot be used again and it still counts as flooding. */
function removeMessage(messageId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    await withdrawCases(transaction, 'message', messageId);
    transaction.update(messages.doc(messageId), {
      ...EMPTY_MESSAGE_CONTENT,
      ...ERASED_USERNAME_INDEX,
      state: 'removed',
      isScreened: true,
      author: null,
    });
  });
}

export async function deleteMessage(
  { account }: CommandContext,
  { messageId }: CommandRequest<'deleteMessage'>,
): Promise<void> {
  if ((await messages.get(messageId)).authorId !== account.id) {
    throw new CommandError('notFound', `The caller has no message ${messageId}.`);
  }
  await removeMessage(messageId);
}

/** For a ban or a deletion. */
export function removeMessagesByAuthor(authorId: string): Promise<void> {
  return forEachDocument(messages.ref.where('authorId', '==', authorId), ({ id }) => removeMessage(id));
}

export function purgeExpiredMessages(now: number): Promise<void> {
  return deleteDocuments(messages.ref.where('sentAt', '<=', subDays(now, RETENTION_DAYS)));
}
