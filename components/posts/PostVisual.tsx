import type { ReactNode } from 'react';

import { hasImage, type Post } from '@/domain/posts/schema';

import { QuizResultCard } from '../catalogue/QuizResultCard';

import { MediaImage } from './MediaImage';
import { TextPostCard } from './TextPostCard';

export function getPostLabel({ kind, caption, author }: Post): string {
  const noun = hasImage({ kind }) ? 'Picture' : 'Post';
  return [author ? `${noun} by ${author.username}` : noun, caption].filter(Boolean).join(': ');
}

/** A post's picture, its quiz result, or its text on a colored card. */
export function PostVisual({ post, isThumbnail = false }: { post: Post; isThumbnail?: boolean }): ReactNode {
  if (hasImage(post))
    return <MediaImage mediaUrl={post.mediaUrl} gifs={post.gifs} label={getPostLabel(post)} />;
  if (post.kind === 'quiz_share') return <QuizResultCard post={post} isThumbnail={isThumbnail} />;
  return (
    <TextPostCard
      // The server erases the text that it blocks.
      text={post.caption || 'These words couldn’t be shared'}
      textStyle={post.textStyle}
      mentionedUsers={post.mentionedUsers}
      isThumbnail={isThumbnail}
    />
  );
}
