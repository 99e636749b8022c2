import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useAccount } from '@/context/AccountContext';
import {
  type CommentDraft,
  readCommentDraft,
  removeSentDraft,
  writeCommentDraft,
} from '@/services/commentDrafts';

import type { SendComment } from './useSendComment';

const EMPTY_DRAFT: CommentDraft = { commentId: '', text: '' };

interface CommentDraftState {
  text: string;
  /** Whether the latest change could not be written to the device. */
  hasStorageFailed: boolean;
  changeText: (text: string) => void;
  /** Empties the field at once, and fills it again if `sendComment` fails. */
  sendDraft: (sendComment: SendComment) => Promise<void>;
}

/** Holds the text typed under a post, and keeps it on the device until the server has stored it. */
export function useCommentDraft(postId: string): CommentDraftState {
  const userId = useAccount().id;
  const [text, setText] = useState('');
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  // A send outlasts its render, and can outlast the screen.
  const latestDraft = useRef(EMPTY_DRAFT);

  useEffect(() => {
    readCommentDraft(userId, postId).then(
      (storedDraft) => {
        if (!storedDraft || latestDraft.current.text !== '') return;
        latestDraft.current = storedDraft;
        setText(storedDraft.text);
      },
      () => setHasStorageFailed(true),
    );
  }, [userId, postId]);

  const saveDraft = (draft: CommentDraft): void => {
    latestDraft.current = draft;
    setText(draft.text);
    writeCommentDraft(userId, postId, draft).then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    );
  };

  // A write that timed out can still arrive, so only a changed text takes a new id.
  const changeText = (nextText: string): void => saveDraft({ commentId: createUuid(), text: nextText });

  const sendDraft = async (sendComment: SendComment): Promise<void> => {
    const draft = latestDraft.current;
    if (draft.text === '') return;
    latestDraft.current = EMPTY_DRAFT;
    setText('');

    if (await sendComment(draft.text.trim(), draft.commentId)) {
      // A draft that stays behind keeps its id, so sending it again adds no second comment.
      await removeSentDraft(userId, postId, draft.commentId).catch(() => {});
    } else if (latestDraft.current.text === '') saveDraft(draft);
    else changeText(`${draft.text} ${latestDraft.current.text}`);
  };

  return { text, hasStorageFailed, changeText, sendDraft };
}
