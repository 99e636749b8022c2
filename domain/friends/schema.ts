import { z } from 'zod';

import { timestampSchema } from '../documents';

export const MAX_FRIENDS = 200;

export const friendshipSchema = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  status: z.enum(['requested', 'accepted', 'declined']),
  createdAt: timestampSchema,
});

export type Friendship = z.infer<typeof friendshipSchema>;

/** Two users have one friendship document, whichever of them asks. */
export function getFriendshipId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join('_');
}
