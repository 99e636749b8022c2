import type { ReactNode } from 'react';

import type { Post } from '@/domain/posts/schema';
import { useDeletePostMutation } from '@/store/postsApi';

import { ContentMenu } from '../reports/ContentMenu';

export function PostMenu({ post, onRemoved }: { post: Post; onRemoved?: () => void }): ReactNode {
  const [deletePost] = useDeletePostMutation({ selectFromResult: () => ({}) });
  return (
    <ContentMenu
      targetType="post"
      content={post}
      deleteContent={() => deletePost({ postId: post.id }).unwrap()}
      onRemoved={onRemoved}
    />
  );
}
