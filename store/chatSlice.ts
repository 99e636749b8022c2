import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxEntry } from '@/domain/messages/chatRows';
import { FLOOD_LIMIT } from '@/domain/messages/flooding';
import type { Message } from '@/domain/messages/schema';
import type { QueryResult } from '@/services/firebase/reads';
import type { UnsentChat } from '@/services/unsentChats';

import { sessionEnded } from './sessionSlice';

interface Chat {
  /** Newest first; undefined until the first result. */
  messages: Message[] | undefined;
  /** Oldest first. */
  outbox: OutboxEntry[];
  draftText: string;
  /** Until `restored`, the device may hold text that this state lacks, so nothing is written. */
  restoreStatus: 'pending' | 'restored' | 'failed';
  /** Whether the device's storage refused the latest `outbox` and `draftText`. */
  hasSaveFailed: boolean;
  /** By the device's clock, which can differ from the server's `sentAt` by any amount. */
  sendTimes: number[];
}

type Chats = Record<string, Chat>;
type ChatAction<Payload> = PayloadAction<Payload & { groupId: string }>;

const EMPTY_CHAT: Chat = {
  messages: undefined,
  outbox: [],
  draftText: '',
  restoreStatus: 'pending',
  hasSaveFailed: false,
  sendTimes: [],
};
const initialState: Chats = {};

function getOrCreateChat(chats: Chats, groupId: string): Chat {
  return (chats[groupId] ??= { ...EMPTY_CHAT, outbox: [] });
}

function findOutboxEntry(chat: Chat | undefined, messageId: string): OutboxEntry | undefined {
  return chat?.outbox.find(({ message }) => message.id === messageId);
}

function removeFromOutbox(chat: Chat, messageId: string): void {
  const index = chat.outbox.findIndex(({ message }) => message.id === messageId);
  if (index >= 0) chat.outbox.splice(index, 1);
}

/** A write that timed out, or that a restart interrupted, can still have arrived. */
function removeDeliveredMessages(chat: Chat): void {
  for (const { id, isScreened } of chat.messages ?? []) if (isScreened) removeFromOutbox(chat, id);
}

/** Each Group's chat for this session, so that leaving the screen or losing the listener loses nothing. */
export const chatSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    messagesReceived(chats, { payload: { groupId, items, isFromCache } }: ChatAction<QueryResult<Message>>) {
      const chat = getOrCreateChat(chats, groupId);
      // The SDK's cache holds only what other listeners need, which is less than the last result.
      if (isFromCache && chat.messages) return;
      chat.messages = items;
      removeDeliveredMessages(chat);
    },
    /** What this session holds is newer than the stored value, so it stays. */
    unsentChatRestored(chats, { payload: { groupId, draftText, messages } }: ChatAction<UnsentChat>) {
      const chat = getOrCreateChat(chats, groupId);
      const restoredMessages = messages.filter(({ id }) => !findOutboxEntry(chat, id));
      chat.outbox.unshift(...restoredMessages.map((message) => ({ message, status: 'failed' as const })));
      chat.draftText ||= draftText;
      chat.restoreStatus = 'restored';
      removeDeliveredMessages(chat);
    },
    restoreFailed(chats, { payload: groupId }: PayloadAction<string>) {
      getOrCreateChat(chats, groupId).restoreStatus = 'failed';
    },
    saveFinished(chats, { payload: { groupId, hasFailed } }: ChatAction<{ hasFailed: boolean }>) {
      const chat = chats[groupId];
      if (chat) chat.hasSaveFailed = hasFailed;
    },
    draftChanged(chats, { payload: { groupId, text } }: ChatAction<{ text: string }>) {
      getOrCreateChat(chats, groupId).draftText = text;
    },
    sendStarted(chats, { payload: message }: PayloadAction<Message>) {
      const chat = getOrCreateChat(chats, message.groupId);
      removeFromOutbox(chat, message.id);
      chat.outbox.push({ message, status: 'sending' });
      chat.sendTimes = [...chat.sendTimes, message.sentAt].slice(-FLOOD_LIMIT.maxCount);
    },
    sendSucceeded(chats, { payload: message }: PayloadAction<Message>) {
      const chat = chats[message.groupId];
      // After a sign-out, the chat can belong to another account.
      if (!chat || !findOutboxEntry(chat, message.id)) return;
      removeFromOutbox(chat, message.id);
      // While the listener is down, nothing else would show the message.
      if (!chat.messages?.some(({ id }) => id === message.id)) chat.messages?.unshift(message);
    },
    sendFailed(chats, { payload: { groupId, id } }: PayloadAction<Message>) {
      const entry = findOutboxEntry(chats[groupId], id);
      if (entry) entry.status = 'failed';
    },
    messageDiscarded(chats, { payload: { groupId, id } }: PayloadAction<Message>) {
      removeFromOutbox(getOrCreateChat(chats, groupId), id);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectChat: (chats, groupId: string): Chat => chats[groupId] ?? EMPTY_CHAT,
  },
});

export const {
  messagesReceived,
  unsentChatRestored,
  restoreFailed,
  saveFinished,
  draftChanged,
  sendStarted,
  sendSucceeded,
  sendFailed,
  messageDiscarded,
} = chatSlice.actions;
export const { selectChat } = chatSlice.selectors;
