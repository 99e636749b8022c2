import { z } from 'zod';

import { avatarIdSchema } from '../accounts/avatars';
import { defineCommand } from '../commands/defineCommand';

export const PROFILE_COMMANDS = {
  setAvatar: defineCommand('member', z.object({ avatarId: avatarIdSchema }), z.null()),
};
