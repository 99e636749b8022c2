import type { ReactNode } from 'react';

import { MascotNote } from '@/components/ui/MascotNote';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import type { Post } from '@/domain/posts/schema';

import { AppealButton } from './AppealButton';

/** Tells the author why only they can see the post, and offers to appeal a rejection. */
export function ModerationNote({ post }: { post: Post }): ReactNode {
  const { state, rejectReason, isAppealed } = post;
  if (state === 'pending') {
    return (
      <MascotNote
        pose="think"
        title={isAppealed ? 'We’re taking a second look' : 'A real person is checking it'}
        message="Only you can see it for now."
      />
    );
  }
  if (state !== 'rejected' || rejectReason === null) return null;
  return (
    <>
      <MascotNote
        pose="oops"
        tint="pink"
        title="We couldn’t share this one"
        message={REJECT_REASONS[rejectReason].explanation}
      />
      <AppealButton post={post} />
    </>
  );
}
