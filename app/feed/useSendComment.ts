import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { showErrorToast } from '@/components/errors';
import type { Post } from '@/domain/posts/schema';
import { useCreateCommentMutation } from '@/store/commentsApi';

/** Resolves to whether the comment was stored. A failure is shown as a toast. */
export type SendComment = (text: string, commentId?: string) => Promise<boolean>;

export function useSendComment({ id: postId, groupId }: Post): SendComment {
  const [createComment] = useCreateCommentMutation();
  // A write that timed out can still arrive, so the same text is retried under the same id.
  const unconfirmedIds = useRef(new Map<string, string>());

  return async (text, commentId) => {
    const id = unconfirmedIds.current.get(text) ?? commentId ?? createUuid();
    unconfirmedIds.current.set(text, id);
    const { error } = await createComment({ id, postId, groupId, text });
    if (error) showErrorToast(error);
    else unconfirmedIds.current.delete(text);
    return !error;
  };
}
