import type { ReactNode } from 'react';

import { showErrorToast } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { canAppealPost } from '@/domain/moderation/cases';
import type { Post } from '@/domain/posts/schema';
import { useAppealPostMutation } from '@/store/moderationApi';

/** Renders nothing for a post that cannot be appealed. */
export function AppealButton({ post }: { post: Post }): ReactNode {
  const [appealPost, { isLoading }] = useAppealPostMutation();
  if (!canAppealPost(post)) return null;
  return (
    <Button
      label="Ask for a second look"
      icon="eye"
      tone="neutral"
      isLoading={isLoading}
      onPress={() => void appealPost({ postId: post.id }).unwrap().catch(showErrorToast)}
    />
  );
}
