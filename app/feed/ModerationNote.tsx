import type { ReactNode } from 'react';

import { MascotNote } from '@/components/ui/MascotNote';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import type { Post } from '@/domain/posts/schema';

/** Tells the author why only they can see the post. */
export function ModerationNote({ post: { state, rejectReason } }: { post: Post }): ReactNode {
  if (state === 'pending') {
    return (
      <MascotNote pose="think" title="A real person is checking it" message="Only you can see it for now." />
    );
  }
  if (state !== 'rejected' || rejectReason === null) return null;
  return (
    <MascotNote
      pose="oops"
      tint="pink"
      title="We couldn’t share this one"
      message={REJECT_REASONS[rejectReason].explanation}
    />
  );
}
