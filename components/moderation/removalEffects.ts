import type { ContentType } from '@/domain/moderation/userCommands';

/** What an upheld report or a direct removal does, in a moderator's words. */
export const REMOVAL_EFFECTS: Record<ContentType, string> = {
  post: 'The post’s picture, caption and tags are erased.',
  comment: 'The comment is hidden from everyone but its author.',
  message: 'The message is erased from the chat.',
  group: 'The Group is erased, and all of its members leave it.',
};
