import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

export const COMMENT_COMMANDS = {
  deleteComment: defineCommand('member', z.object({ commentId: idSchema }), z.null()),
};
