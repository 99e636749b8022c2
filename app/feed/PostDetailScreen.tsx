import type { ReactNode } from 'react';

import { ErrorState } from '@/components/errors';
import { PostCard, PostCardSkeleton } from '@/components/posts/PostCard';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useGetPostQuery } from '@/store/postsApi';

import { ModerationNote } from './ModerationNote';

function PostDetail({ postId }: { postId: string }): ReactNode {
  const { data: post, error, refetch } = useGetPostQuery(postId, { refetchOnMountOrArgChange: true });
  if (!post) return error ? <ErrorState error={error} onRetry={refetch} /> : <PostCardSkeleton />;
  if (post.state === 'removed') return <ErrorState error={{ code: 'notFound' }} />;
  return (
    <>
      <ModerationNote post={post} />
      <PostCard post={post} />
    </>
  );
}

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactNode {
  return (
    <ScrollScreen header={<StackHeader title="Post" />}>
      <PostDetail postId={route.params.postId} />
    </ScrollScreen>
  );
}
