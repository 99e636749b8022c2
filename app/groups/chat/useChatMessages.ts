import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { buildChatRows, type ChatRow } from '@/domain/messages/chatRows';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { MESSAGE_PAGE_SIZE, watchMessages } from '@/services/messages';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectChat } from '@/store/chatSlice';
import { receiveMessages, restoreUnsentChat } from '@/store/chatThunks';
import { useMarkChatReadMutation } from '@/store/groupsApi';

interface ChatMessages {
  /** Newest first; undefined until there is something to show. */
  rows: ChatRow[] | undefined;
  error: unknown;
  refetch: () => void;
  /** False while older messages exist or are loading. */
  isComplete: boolean;
  loadOlderMessages: () => void;
}

/** Listens to a chat and marks it read. Paging widens the one listener, so deletions reach every page. */
export function useChatMessages(groupId: string): ChatMessages {
  const dispatch = useAppDispatch();
  const { id: userId, hiddenUserIds } = useAccount();
  const [messageCount, setMessageCount] = useState(MESSAGE_PAGE_SIZE);
  const { data, error, refetch } = useLiveQuery(watchMessages, groupId, userId, messageCount);
  const messages = useAppSelector((state) => selectChat(state, groupId).messages);
  const outbox = useAppSelector((state) => selectChat(state, groupId).outbox);

  useEffect(() => {
    void dispatch(restoreUnsentChat(userId, groupId));
  }, [dispatch, userId, groupId]);

  useEffect(() => {
    if (data) dispatch(receiveMessages(groupId, data));
  }, [dispatch, groupId, data]);

  const [markChatRead] = useMarkChatReadMutation();
  const isFocused = useIsFocused();
  const sentAt = messages?.find(({ state }) => state === 'published')?.sentAt;
  useEffect(() => {
    if (isFocused && sentAt !== undefined) void markChatRead({ groupId, sentAt });
  }, [isFocused, markChatRead, groupId, sentAt]);

  const rows = useMemo(() => {
    if (!messages && outbox.length === 0) return undefined;
    return buildChatRows(messages?.filter(({ authorId }) => !hiddenUserIds.includes(authorId)) ?? [], outbox);
  }, [messages, outbox, hiddenUserIds]);

  const hasOlderMessages = data?.items.length === messageCount;
  return {
    rows,
    error,
    refetch,
    isComplete: data?.isFromCache === false && !hasOlderMessages,
    loadOlderMessages: () => hasOlderMessages && setMessageCount(messageCount + MESSAGE_PAGE_SIZE),
  };
}
