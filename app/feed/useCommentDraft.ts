import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useAccount } from '@/context/AccountContext';
import {
  type CommentDraft,
  isCommentDraftStored,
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
  // After a failed read a draft may be stored that this field has not shown, so nothing replaces it.
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // A send outlasts its render, and can outlast the screen.
  const latestDraft = useRef(EMPTY_DRAFT);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    readCommentDraft(userId, postId).then(
      (storedDraft) => {
        if (!storedDraft || latestDraft.current.text !== '') return;
        latestDraft.current = storedDraft;
        setText(storedDraft.text);
      },
      () => setHasReadFailed(true),
    );
  }, [userId, postId]);

  const saveDraft = (draft: CommentDraft): void => {
    latestDraft.current = draft;
    setText(draft.text);
    if (hasReadFailed) return;
    writeCommentDraft(userId, postId, draft).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  };

  // A write that timed out can still arrive, so only a changed text takes a new id.
  const changeText = (nextText: string): void => saveDraft({ commentId: createUuid(), text: nextText });

  const restoreFailedDraft = async (failedDraft: CommentDraft): Promise<void> => {
    // After the screen closes, a reopened one can store newer text, which takes precedence.
    const canWrite =
      isMounted.current ||
      (await isCommentDraftStored(userId, postId, latestDraft.current.commentId).catch(() => false));
    if (!canWrite) return;
    if (latestDraft.current.text === '') saveDraft(failedDraft);
    else changeText(`${failedDraft.text} ${latestDraft.current.text}`);
  };

  const sendDraft = async (sendComment: SendComment): Promise<void> => {
    const draft = latestDraft.current;
    if (draft.text === '') return;
    latestDraft.current = EMPTY_DRAFT;
    setText('');

    if (await sendComment(draft.text.trim(), draft.commentId)) {
      // A draft that stays behind keeps its id, so sending it again adds no second comment.
      await removeSentDraft(userId, postId, draft.commentId).catch(() => {});
    } else await restoreFailedDraft(draft);
  };

  return { text, hasStorageFailed: hasReadFailed || hasWriteFailed, changeText, sendDraft };
}
