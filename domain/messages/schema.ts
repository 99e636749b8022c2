import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { timestampSchema } from '../documents';
import { getGifLabel, gifIdSchema } from '../gifs';
import { rejectReasonSchema } from '../moderation/rejectReasons';
import { getPictureLabel, stickerIdSchema } from '../pictures';

/** `firestore.rules` holds the same limit. */
export const MAX_MESSAGE_LENGTH = 300;

/** `messages/{id}`. It holds one of `text`, `stickerId` and `gifId`, or none once it is erased. */
export const messageSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  authorId: z.string(),
  text: z.string(),
  // The rules cannot list every id, so an unknown one reads as null and screening rejects the message.
  stickerId: stickerIdSchema.nullable().catch(null),
  gifId: gifIdSchema.nullable().catch(null),
  state: z.enum(['pending', 'published', 'rejected', 'removed']),
  isScreened: z.boolean(),
  sentAt: timestampSchema,
  author: authorSchema.nullable().default(null),
  rejectReason: rejectReasonSchema.nullable().default(null),
});

export type Message = z.infer<typeof messageSchema>;
export type MessageContent = Pick<Message, 'text' | 'stickerId' | 'gifId'>;

export const EMPTY_MESSAGE_CONTENT: MessageContent = { text: '', stickerId: null, gifId: null };

/** Returns the content as one string, for a preview, a screen reader or a moderator. */
export function formatMessageContent({ text, stickerId, gifId }: MessageContent): string {
  if (stickerId) return `${getPictureLabel(stickerId)} (sticker)`;
  return gifId ? `${getGifLabel(gifId)} (GIF)` : text;
}
