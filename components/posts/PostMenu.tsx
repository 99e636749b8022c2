import type { ReactNode } from 'react';

import type { Post } from '@/domain/posts/schema';
import { useAppDispatch } from '@/store';
import { removeListedPost, useDeletePostMutation } from '@/store/postsApi';

import { ContentMenu } from '../reports/ContentMenu';

export function PostMenu({ post, onRemoved }: { post: Post; onRemoved?: () => void }): ReactNode {
  const [deletePost] = useDeletePostMutation({ selectFromResult: () => ({}) });
  const dispatch = useAppDispatch();

  const deleteContent = async (): Promise<void> => {
    await deletePost({ postId: post.id }).unwrap();
    dispatch(removeListedPost(post.id));
  };

  return <ContentMenu targetType="post" content={post} deleteContent={deleteContent} onRemoved={onRemoved} />;
}
