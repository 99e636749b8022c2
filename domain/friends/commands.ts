import { z } from 'zod';

import { typedKeySchema } from '../accounts/commands';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

export const FRIEND_COMMANDS = {
  sendFriendRequest: defineCommand('child', z.object({ username: typedKeySchema }), z.null()),
  acceptFriendRequest: defineCommand('child', z.object({ userId: idSchema }), z.null()),
};
