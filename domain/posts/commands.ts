import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

export const POST_COMMANDS = {
  deletePost: defineCommand('member', z.object({ postId: idSchema }), z.null()),
};
