import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';
import { gameDefinitionSchema } from '../games/schema';

export const CATALOGUE_COMMANDS = {
  republishQuiz: defineCommand('moderator', z.object({ quizId: idSchema }), z.null()),
  saveGame: defineCommand('moderator', gameDefinitionSchema, z.null()),
  setGameState: defineCommand(
    'moderator',
    z.object({ gameId: idSchema, state: z.enum(['published', 'withdrawn']) }),
    z.null(),
  ),
  setVideoApproval: defineCommand(
    'moderator',
    z.object({ videoId: idSchema, approved: z.boolean() }),
    z.null(),
  ),
  getVideoPreviewToken: defineCommand('moderator', z.object({ videoId: idSchema }), z.string()),
};
