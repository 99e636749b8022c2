import { type ReactNode, useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { MascotNoteProps } from '@/components/ui/MascotNote';
import { useAccount } from '@/context/AccountContext';
import { toAuthor } from '@/domain/accounts/schema';
import { buildChatRows } from '@/domain/messages/chatRows';
import { getFloodPauseMs } from '@/domain/messages/flooding';
import { EMPTY_MESSAGE_CONTENT, type MessageContent } from '@/domain/messages/schema';
import { BLOCK_MESSAGES } from '@/domain/screening/messages';
import { screenMessage } from '@/domain/screening/screenMessage';
import { useSafetyReminder } from '@/hooks/useSafetyReminder';
import { useTextScreening } from '@/hooks/useTextScreening';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectChat } from '@/store/chatSlice';
import { changeDraftText, sendMessage } from '@/store/chatThunks';

const FLOOD_NOTE: MascotNoteProps = {
  pose: 'sleep',
  tint: 'blue',
  title: 'Whoa, that’s speedy!',
  message: 'Give others a turn. You can send again in a moment.',
};

interface ChatComposerState {
  text: string;
  /** Why the last attempt was not sent. */
  note: MascotNoteProps | null;
  /** Whether closing the app would lose typed text or an unsent message. */
  hasUnsavedWork: boolean;
  reminderSheet: ReactNode;
  changeText: (text: string) => void;
  sendContent: (content: Partial<MessageContent>) => void;
}

/** Applies the server's checks on the phone first, so that a refused text stays in the field. */
export function useChatComposer(groupId: string): ChatComposerState {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const {
    messages = [],
    outbox,
    draftText,
    restoreStatus,
    hasSaveFailed,
    sendTimes,
  } = useAppSelector((state) => selectChat(state, groupId));
  const { runAfterReminder, reminderSheet } = useSafetyReminder('chat');
  const acceptScreening = useTextScreening();
  const [note, setNote] = useState<MascotNoteProps | null>(null);

  useEffect(() => {
    if (note !== FLOOD_NOTE) return;
    const timer = setTimeout(() => setNote(null), getFloodPauseMs(sendTimes, Date.now()));
    return () => clearTimeout(timer);
  }, [note, sendTimes]);

  const changeText = (text: string): void => {
    dispatch(changeDraftText(groupId, text));
    if (note !== FLOOD_NOTE) setNote(null);
  };

  const sendContent = (fields: Partial<MessageContent>): void => {
    const content = { ...EMPTY_MESSAGE_CONTENT, ...fields };
    const previousTexts = buildChatRows(messages, outbox)
      .filter(({ message }) => message.authorId === account.id)
      .map(({ message }) => message.text)
      .reverse();
    const screening = screenMessage(content.text, previousTexts);
    if (screening.verdict === 'block') {
      const { title, hint } = BLOCK_MESSAGES[screening.category];
      return setNote({ pose: 'think', title, message: hint });
    }
    if (screening.verdict === 'allow' && getFloodPauseMs(sendTimes, Date.now()) > 0)
      return setNote(FLOOD_NOTE);

    runAfterReminder(() => {
      acceptScreening(screening);
      setNote(null);
      if (content.text !== '') dispatch(changeDraftText(groupId, ''));
      const identity = { id: generateUuid(), groupId, authorId: account.id, author: toAuthor(account) };
      void dispatch(
        sendMessage({ ...identity, ...content, state: 'pending', isScreened: false, rejectReason: null }),
      );
    });
  };

  const hasStorageFailed = hasSaveFailed || restoreStatus === 'failed';
  const hasUnsavedWork = hasStorageFailed && (draftText !== '' || outbox.length > 0);
  return { text: draftText, note, hasUnsavedWork, reminderSheet, changeText, sendContent };
}
