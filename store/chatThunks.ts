import type { UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Message } from '@/domain/messages/schema';
import type { QueryResult } from '@/services/firebase/reads';
import { createMessage } from '@/services/messages';
import { readUnsentChat, writeUnsentChat } from '@/services/unsentChats';

import type { AppThunk } from '.';
import {
  draftChanged,
  messageDiscarded,
  messagesReceived,
  restoreFailed,
  saveFinished,
  selectChat,
  sendFailed,
  sendStarted,
  sendSucceeded,
  unsentChatRestored,
} from './chatSlice';

/** Dispatches `action`, and stores a restored chat's draft text and outbox if `action` changed the chat. */
function dispatchAndSave(groupId: string, action: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    const previousChat = selectChat(getState(), groupId);
    dispatch(action);
    const { draftText, outbox, restoreStatus } = selectChat(getState(), groupId);
    const userId = getState().session.account?.id;
    const isUnchanged =
      restoreStatus === previousChat.restoreStatus &&
      draftText === previousChat.draftText &&
      shallowEqual(outbox, previousChat.outbox);
    if (!userId || restoreStatus !== 'restored' || isUnchanged) return;

    writeUnsentChat(userId, groupId, { draftText, messages: outbox.map(({ message }) => message) }).then(
      () => dispatch(saveFinished({ groupId, hasFailed: false })),
      () => dispatch(saveFinished({ groupId, hasFailed: true })),
    );
  };
}

/** Loads what the user left unsent in an earlier session. After a failed read, the next call reads again. */
export function restoreUnsentChat(userId: string, groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectChat(getState(), groupId).restoreStatus === 'restored') return;
    const action = await readUnsentChat(userId, groupId).then(
      (unsentChat) => unsentChatRestored({ groupId, ...unsentChat }),
      () => restoreFailed(groupId),
    );
    if (getState().session.account?.id === userId) dispatch(dispatchAndSave(groupId, action));
  };
}

export function receiveMessages(groupId: string, result: QueryResult<Message>): AppThunk {
  return dispatchAndSave(groupId, messagesReceived({ groupId, ...result }));
}

export function changeDraftText(groupId: string, text: string): AppThunk {
  return dispatchAndSave(groupId, draftChanged({ groupId, text }));
}

export function discardMessage(message: Message): AppThunk {
  return dispatchAndSave(message.groupId, messageDiscarded(message));
}

/** Also retries a failed message: its id stays the same, so it is stored once. */
export function sendMessage(unsentMessage: Omit<Message, 'sentAt'>): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { firestore }) => {
    const message = { ...unsentMessage, sentAt: Date.now() };
    dispatch(dispatchAndSave(message.groupId, sendStarted(message)));
    // Offline, the SDK would hold the write and send it later, even after the author discards it.
    if (!getState().session.isOnline) return dispatch(sendFailed(message));
    return createMessage(firestore, message).then(
      () => dispatch(dispatchAndSave(message.groupId, sendSucceeded(message))),
      () => dispatch(sendFailed(message)),
    );
  };
}
