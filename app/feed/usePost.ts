import { useAccount } from '@/context/AccountContext';
import { getErrorCode } from '@/domain/errors';
import type { ViewedPost } from '@/services/posts';
import { useAppSelector } from '@/store';
import { selectListedPost, useGetPostQuery } from '@/store/postsApi';

interface PostResult {
  post?: ViewedPost;
  error?: unknown;
  refetch: () => unknown;
}

/** Returns the server's post, or a feed's copy until the server answers, so a cached post opens offline. */
export function usePost(postId: string): PostResult {
  const { hiddenUserIds } = useAccount();
  const { currentData, error, refetch } = useGetPostQuery(postId, { refetchOnMountOrArgChange: true });
  const post = useAppSelector((state) => currentData ?? selectListedPost(state, postId));

  const isHidden = post !== undefined && (post.state === 'removed' || hiddenUserIds.includes(post.authorId));
  if (isHidden || getErrorCode(error) === 'notFound') return { error: { code: 'notFound' }, refetch };
  return { post, error, refetch };
}
