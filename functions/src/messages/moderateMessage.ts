import { EMPTY_MESSAGE_CONTENT, formatMessageContent } from '@/domain/messages/schema';

import type { ModerationTarget } from '../moderation/targets';
import { ERASED_USERNAME_INDEX } from '../privacy/usernameIndex';
import type { ReportTarget } from '../reports/reportTargets';

import { messages } from './collections';

/** Applies a moderator's decision to a pending message. */
export const applyMessageDecision: ModerationTarget = async (transaction, messageId, decision) => {
  if ((await messages.find(messageId, transaction))?.state !== 'pending') return;
  transaction.update(
    messages.doc(messageId),
    decision.outcome === 'rejected'
      ? { state: 'rejected', rejectReason: decision.reason }
      : { state: 'published' },
  );
};

export const messageReportTarget: ReportTarget = {
  async findContent(transaction, messageId) {
    const message = await messages.find(messageId, transaction);
    return message?.state === 'published'
      ? { authorId: message.authorId, text: formatMessageContent(message) }
      : null;
  },
  // As `rejected`, it stays in its author's chat with the reason.
  async removeContent(transaction, messageId, rejectReason) {
    if ((await messages.find(messageId, transaction))?.state !== 'published') return;
    transaction.update(messages.doc(messageId), {
      ...EMPTY_MESSAGE_CONTENT,
      ...ERASED_USERNAME_INDEX,
      state: 'rejected',
      rejectReason,
    });
  },
};
