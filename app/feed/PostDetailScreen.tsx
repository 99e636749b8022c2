import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EditPostButton } from '@/components/drafts/EditPostButton';
import { ErrorState } from '@/components/errors';
import { PostCard, PostCardSkeleton } from '@/components/posts/PostCard';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';

import { ModerationNote } from './ModerationNote';
import { PostWithComments } from './PostWithComments';
import { usePost } from './usePost';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactNode {
  const navigation = useNavigation();
  const { post, error, refetch } = usePost(route.params.postId);
  if (post?.state === 'published') return <PostWithComments key={post.id} post={post} onRefresh={refetch} />;

  return (
    <ScrollScreen
      header={<StackHeader title="Post" />}
      footer={post?.state === 'rejected' && <EditPostButton post={post} />}
    >
      {!post && (error ? <ErrorState error={error} onRetry={refetch} /> : <PostCardSkeleton />)}
      {post && <ModerationNote post={post} />}
      {post && <PostCard post={post} isDetail onRemoved={() => navigation.goBack()} />}
    </ScrollScreen>
  );
}
