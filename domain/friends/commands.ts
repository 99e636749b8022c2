import { z } from 'zod';

import { typedKeySchema } from '../accounts/commands';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

const otherUserSchema = z.object({ userId: idSchema });

export const FRIEND_COMMANDS = {
  /** `isFriend` is true when the two were friends already, or the recipient had asked first. */
  sendFriendRequest: defineCommand(
    'child',
    z.object({ username: typedKeySchema }),
    z.object({ isFriend: z.boolean() }),
  ),
  acceptFriendRequest: defineCommand('child', otherUserSchema, z.null()),
  declineFriendRequest: defineCommand('child', otherUserSchema, z.null()),
  removeFriend: defineCommand('child', otherUserSchema, z.null()),
  blockUser: defineCommand('member', otherUserSchema, z.null()),
  unblockUser: defineCommand('member', otherUserSchema, z.null()),
};
