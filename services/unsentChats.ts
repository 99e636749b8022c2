import { z } from 'zod';

import { messageSchema } from '@/domain/messages/schema';

import { defineStoredValue, type StoredValue } from './deviceStorage';

const unsentChatSchema = z.object({ draftText: z.string(), messages: z.array(messageSchema) });

/** What a user wrote in one chat that the server does not have. `messages` are oldest first. */
export type UnsentChat = z.infer<typeof unsentChatSchema>;

function getStoredChat(groupId: string): StoredValue<UnsentChat> {
  return defineStoredValue(`unsentChat/${groupId}`, 1, unsentChatSchema);
}

/** A missing or corrupt value reads as an empty chat. */
export async function readUnsentChat(userId: string, groupId: string): Promise<UnsentChat> {
  return (await getStoredChat(groupId).read(userId)) ?? { draftText: '', messages: [] };
}

/** An empty `chat` removes the stored value. */
export function writeUnsentChat(userId: string, groupId: string, chat: UnsentChat): Promise<void> {
  const isEmpty = chat.draftText === '' && chat.messages.length === 0;
  return isEmpty ? getStoredChat(groupId).remove(userId) : getStoredChat(groupId).write(userId, chat);
}
