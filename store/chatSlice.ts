import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxEntry } from '@/domain/messages/chatRows';
import { FLOOD_LIMIT } from '@/domain/messages/flooding';
import type { Message } from '@/domain/messages/schema';
import type { QueryResult } from '@/services/firebase/reads';
import { createMessage } from '@/services/messages';

import type { AppThunk } from '.';
import { sessionEnded } from './sessionSlice';

interface Chat {
  /** Newest first; undefined until the first result. */
  messages: Message[] | undefined;
  /** Oldest first. */
  outbox: OutboxEntry[];
  draftText: string;
  /** By the device's clock, which can differ from the server's `sentAt` by any amount. */
  sendTimes: number[];
}

type Chats = Record<string, Chat>;
type ChatAction<Payload> = PayloadAction<Payload & { groupId: string }>;

const EMPTY_CHAT: Chat = { messages: undefined, outbox: [], draftText: '', sendTimes: [] };
const initialState: Chats = {};

function getOrCreateChat(chats: Chats, groupId: string): Chat {
  return (chats[groupId] ??= { ...EMPTY_CHAT });
}

function removeFromOutbox(chat: Chat, messageIds: string[]): void {
  chat.outbox = chat.outbox.filter(({ message }) => !messageIds.includes(message.id));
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
      // A write that timed out can still arrive.
      removeFromOutbox(
        chat,
        items.filter(({ isScreened }) => isScreened).map(({ id }) => id),
      );
    },
    draftChanged(chats, { payload: { groupId, text } }: ChatAction<{ text: string }>) {
      getOrCreateChat(chats, groupId).draftText = text;
    },
    sendStarted(chats, { payload: message }: PayloadAction<Message>) {
      const chat = getOrCreateChat(chats, message.groupId);
      removeFromOutbox(chat, [message.id]);
      chat.outbox.push({ message, status: 'sending' });
      chat.sendTimes = [...chat.sendTimes, message.sentAt].slice(-FLOOD_LIMIT.maxCount);
    },
    sendSucceeded(chats, { payload: message }: PayloadAction<Message>) {
      const chat = chats[message.groupId];
      if (!chat) return;
      removeFromOutbox(chat, [message.id]);
      // While the listener is down, nothing else would show the message.
      if (!chat.messages?.some(({ id }) => id === message.id)) chat.messages?.unshift(message);
    },
    sendFailed(chats, { payload: { groupId, id } }: PayloadAction<Message>) {
      const entry = chats[groupId]?.outbox.find(({ message }) => message.id === id);
      if (entry) entry.status = 'failed';
    },
    messageDiscarded(chats, { payload: { groupId, id } }: PayloadAction<Message>) {
      removeFromOutbox(getOrCreateChat(chats, groupId), [id]);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectChat: (chats, groupId: string): Chat => chats[groupId] ?? EMPTY_CHAT,
  },
});

export const { messagesReceived, draftChanged, messageDiscarded } = chatSlice.actions;
export const { selectChat } = chatSlice.selectors;

/** Also retries a failed message: its id stays the same, so it is stored once. */
export function sendMessage(unsentMessage: Omit<Message, 'sentAt'>): AppThunk<Promise<unknown>> {
  const { sendStarted, sendSucceeded, sendFailed } = chatSlice.actions;
  return async (dispatch, getState, { firestore }) => {
    const message = { ...unsentMessage, sentAt: Date.now() };
    dispatch(sendStarted(message));
    // Offline, the SDK would hold the write and send it later, even after the author discards it.
    if (!getState().session.isOnline) return dispatch(sendFailed(message));
    return createMessage(firestore, message).then(
      () => dispatch(sendSucceeded(message)),
      () => dispatch(sendFailed(message)),
    );
  };
}
