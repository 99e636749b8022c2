import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from './schema';

/** A message that the server has not confirmed. It has the shape that it will be stored in. */
export interface OutboxEntry {
  message: Message;
  status: 'sending' | 'failed';
}

export interface ChatRow {
  message: Message;
  status: OutboxEntry['status'] | Message['state'];
  isFirstOfDay: boolean;
  /** A sequence is one author's consecutive messages on one day. */
  isFirstOfSequence: boolean;
  isLastOfSequence: boolean;
}

function areInSequence(message: Message, other: Message | undefined): boolean {
  return other?.authorId === message.authorId && isSameDay(other.sentAt, message.sentAt);
}

/** Merges the outbox into the received `messages`. `messages` and the result are newest first. */
export function buildChatRows(messages: Message[], outbox: OutboxEntry[]): ChatRow[] {
  // The listener also reports writes that are still local, for which the outbox has the true status.
  const received = messages
    .filter(({ id }) => !outbox.some(({ message }) => message.id === id))
    .map((message) => ({ message, status: message.state }));

  return [...[...outbox].reverse(), ...received].map((entry, index, entries) => {
    const older = entries[index + 1]?.message;
    return {
      ...entry,
      isFirstOfDay: !older || !isSameDay(older.sentAt, entry.message.sentAt),
      isFirstOfSequence: !areInSequence(entry.message, older),
      isLastOfSequence: !areInSequence(entry.message, entries[index - 1]?.message),
    };
  });
}
