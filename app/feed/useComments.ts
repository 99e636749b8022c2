import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { PostComment } from '@/domain/comments/schema';
import type { Post } from '@/domain/posts/schema';
import type { ListSource } from '@/hooks/listSource';
import { useTimeline } from '@/hooks/useTimeline';
import { fetchOlderComments, NEWEST_COMMENT_COUNT, watchComments } from '@/services/comments';
import { useAppDispatch } from '@/store';
import { setCommentCount } from '@/store/postsApi';

interface CommentSource extends ListSource<PostComment> {
  commentCount: number;
  removeItem: (commentId: string) => void;
}

/** Listens to a published post's comments, newest first and without those of blocked users. */
export function useComments(post: Post): CommentSource {
  const dispatch = useAppDispatch();
  const { id: userId, hiddenUserIds } = useAccount();
  const { data, isComplete, ...timeline } = useTimeline<PostComment>({
    newestCount: NEWEST_COMMENT_COUNT,
    watchNewest: (firestore, boundaryTime) => watchComments(firestore, userId, post.id, boundaryTime),
    fetchOlderPage: (firestore, request) => fetchOlderComments(firestore, userId, post.id, request),
  });
  const comments = data?.filter(({ authorId }) => !hiddenUserIds.includes(authorId));
  const commentCount =
    comments && isComplete ? comments.filter(({ state }) => state === 'published').length : post.commentCount;

  useEffect(() => {
    if (isComplete) dispatch(setCommentCount(post.id, commentCount));
  }, [commentCount, dispatch, isComplete, post.id]);

  return { ...timeline, data: comments, commentCount };
}
