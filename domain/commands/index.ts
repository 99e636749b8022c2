import type { z } from 'zod';

import { ACCOUNT_COMMANDS } from '../accounts/commands';
import { CATALOGUE_COMMANDS } from '../catalogue/commands';
import { CHALLENGE_COMMANDS } from '../challenges/commands';
import { COMMENT_COMMANDS } from '../comments/commands';
import { FRIEND_COMMANDS } from '../friends/commands';
import { GAME_COMMANDS } from '../games/commands';
import { GROUP_COMMANDS } from '../groups/commands';
import { LEGAL_COMMANDS } from '../legal/commands';
import { MESSAGE_COMMANDS } from '../messages/commands';
import { MODERATION_COMMANDS } from '../moderation/commands';
import { PARENT_COMMANDS } from '../parents/commands';
import { POST_COMMANDS } from '../posts/commands';
import { PRIVACY_COMMANDS } from '../privacy/commands';
import { PROFILE_COMMANDS } from '../profiles/commands';
import { QUIZ_COMMANDS } from '../quizzes/commands';

/** Every command's contract. The app and the server both validate against it. */
export const COMMANDS = {
  ...ACCOUNT_COMMANDS,
  ...CATALOGUE_COMMANDS,
  ...CHALLENGE_COMMANDS,
  ...COMMENT_COMMANDS,
  ...FRIEND_COMMANDS,
  ...GAME_COMMANDS,
  ...GROUP_COMMANDS,
  ...LEGAL_COMMANDS,
  ...MESSAGE_COMMANDS,
  ...MODERATION_COMMANDS,
  ...PARENT_COMMANDS,
  ...POST_COMMANDS,
  ...PRIVACY_COMMANDS,
  ...PROFILE_COMMANDS,
  ...QUIZ_COMMANDS,
};

type Commands = typeof COMMANDS;

export type CommandName = keyof Commands;
/** What the app sends, before normalization. */
export type CommandInput<Name extends CommandName> = z.input<Commands[Name]['request']>;
/** What a handler receives. */
export type CommandRequest<Name extends CommandName> = z.output<Commands[Name]['request']>;
export type CommandResponse<Name extends CommandName> = z.output<Commands[Name]['response']>;
