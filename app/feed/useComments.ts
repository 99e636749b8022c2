import { useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { PostComment } from '@/domain/comments/schema';
import type { Post } from '@/domain/posts/schema';
import type { ListSource } from '@/hooks/listSource';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchComments } from '@/services/comments';
import { useAppDispatch } from '@/store';
import { setCommentCount } from '@/store/postsApi';

const PAGE_SIZE = 30;

/** Listens to a published post's comments, newest first and without those of blocked users. */
export function useComments(post: Post): ListSource<PostComment> & { commentCount: number } {
  const dispatch = useAppDispatch();
  const { id: userId, hiddenUserIds } = useAccount();
  // A further page restarts the listener with a higher limit; the earlier comments show meanwhile.
  const [paging, setPaging] = useState<{ maxCount: number; earlierComments?: PostComment[] }>({
    maxCount: PAGE_SIZE,
  });
  const { data, error, refetch } = useLiveQuery(watchComments, userId, post.id, paging.maxCount);
  const comments = data ?? paging.earlierComments;
  const isComplete = data !== undefined && data.length < paging.maxCount;
  const commentCount = isComplete
    ? data.filter(({ state }) => state === 'published').length
    : post.commentCount;

  useEffect(() => {
    if (isComplete) dispatch(setCommentCount(post.id, commentCount));
  }, [commentCount, dispatch, isComplete, post.id]);

  const fetchNextPage = (): void =>
    data ? setPaging({ maxCount: paging.maxCount + PAGE_SIZE, earlierComments: data }) : undefined;

  return {
    data: comments?.filter(({ authorId }) => !hiddenUserIds.includes(authorId)),
    error,
    refetch,
    fetchNextPage: comments && !isComplete && !error ? fetchNextPage : undefined,
    commentCount,
  };
}
