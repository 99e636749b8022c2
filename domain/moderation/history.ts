import { z } from 'zod';

export const authorHistorySchema = z.object({
  approvedCount: z.number(),
  rejectedCount: z.number(),
  muteCount: z.number(),
});

export type AuthorHistory = z.infer<typeof authorHistorySchema>;

export function formatHistory({ approvedCount, rejectedCount, muteCount }: AuthorHistory): string {
  const mutes = muteCount === 1 ? '1 mute' : `${muteCount || 'no'} mutes`;
  return `${approvedCount} approved · ${rejectedCount} rejected · ${mutes}`;
}
