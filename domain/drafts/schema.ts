import { z } from 'zod';

import type { Artwork } from '../artwork/schema';
import { errorCodeSchema } from '../errors';
import { textStyleSchema } from '../posts/schema';

/**
 * A draft goes `editing` → `queued` → `sent` or `refused`. The publish queue is the set of queued
 * drafts, so each step is one write, and a kill cannot leave a draft in two states or in none.
 */
const draftStatusSchema = z.discriminatedUnion('state', [
  // `isRecovered` marks a draft that was rebuilt from its files, until its next save.
  z.object({ state: z.literal('editing'), isRecovered: z.boolean().optional() }),
  // `isCancelable` is cleared before the first request for the post, which may succeed without a reply.
  z.object({ state: z.literal('queued'), isCancelable: z.boolean().optional() }),
  z.object({
    state: z.literal('refused'),
    reason: errorCodeSchema.catch('serverFailed'),
    isSeen: z.boolean(),
  }),
  // The copy that a rejected post reopens from.
  z.object({ state: z.literal('sent'), isScreened: z.boolean() }),
]);

/** Everything about a draft but its artwork and photo, which are files. */
export const draftSchema = z.object({
  id: z.uuid(),
  ownerId: z.string(),
  kind: z.enum(['art', 'selfie', 'text']),
  /** False for a selfie in which the face count did not find exactly one face. */
  isShareable: z.boolean(),
  caption: z.string(),
  /** The tags as typed. */
  tagText: z.string(),
  textStyle: textStyleSchema.nullable(),
  groupId: z.string().nullable(),
  challengeId: z.string().nullable(),
  status: draftStatusSchema,
  /** The server keeps the first upload for a post id, so each enqueue replaces this id. */
  postId: z.uuid(),
  /** The time of the last edit or enqueue. */
  updatedAt: z.number(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftStatus = Draft['status'];

/** What the author sets on the Publish screen. */
export type DraftFields = Pick<Draft, 'caption' | 'tagText' | 'textStyle' | 'groupId' | 'challengeId'>;

export interface DraftPicture {
  artwork: Artwork;
  /** A JPEG data URI. It outlives `artwork.hasPhoto`, so that an undo can bring the photo back. */
  photoUri: string | null;
}

export function isDraftEditable({ status }: Draft): boolean {
  return status.state === 'editing' || status.state === 'refused';
}

export function isDraftCancelable({ status }: Draft): boolean {
  return status.state === 'queued' && status.isCancelable === true;
}
