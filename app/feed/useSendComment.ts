import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { showErrorToast } from '@/components/errors';
import type { Post } from '@/domain/posts/schema';
import { useAppSelector } from '@/store';
import { useCreateCommentMutation } from '@/store/commentsApi';

/** Returns a function that resolves to whether the comment was stored, and shows a failure as a toast. */
export function useSendComment({ id: postId, groupId }: Post): (text: string) => Promise<boolean> {
  const [createComment] = useCreateCommentMutation();
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  // A write that timed out can still arrive, so the same text is retried under the same id.
  const unconfirmedIds = useRef(new Map<string, string>());

  return async (text) => {
    const id = unconfirmedIds.current.get(text) ?? createUuid();
    unconfirmedIds.current.set(text, id);
    const { error } = isOnline
      ? await createComment({ id, postId, groupId, text })
      : { error: { code: 'unreachable' } };
    if (error) showErrorToast(error);
    else unconfirmedIds.current.delete(text);
    return !error;
  };
}
