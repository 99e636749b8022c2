import type { ReactNode } from 'react';

import { hasImage, type Post } from '@/domain/posts/schema';

import { MediaImage } from './MediaImage';
import { TextPostCard } from './TextPostCard';

export function getPostLabel({ kind, caption, author }: Post): string {
  const noun = hasImage({ kind }) ? 'Picture' : 'Post';
  return [author ? `${noun} by ${author.username}` : noun, caption].filter(Boolean).join(': ');
}

/** A post's picture, or its text on a colored card. */
export function PostVisual({ post, isThumbnail }: { post: Post; isThumbnail?: boolean }): ReactNode {
  return hasImage(post) ? (
    <MediaImage mediaUrl={post.mediaUrl} gifs={post.gifs} label={getPostLabel(post)} />
  ) : (
    <TextPostCard text={post.caption} textStyle={post.textStyle} isThumbnail={isThumbnail} />
  );
}
