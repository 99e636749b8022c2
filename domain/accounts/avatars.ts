import { z } from 'zod';

import type { PictureId } from '../pictures';

/** Each avatar's picture, and the tint behind it. */
export const AVATAR_TINTS = {
  koala: 'blue',
  panda: 'green',
  unicorn: 'pink',
  frog: 'yellow',
  tiger: 'violet',
  fox: 'blue',
  otter: 'peach',
  cat: 'violet',
  dog: 'green',
  rabbit: 'pink',
  lion: 'peach',
  owl: 'yellow',
  penguin: 'blue',
  monkey: 'green',
  bear: 'yellow',
  polarBear: 'violet',
  hamster: 'pink',
  raccoon: 'peach',
  wolf: 'blue',
  pig: 'green',
  dragonFace: 'pink',
  trex: 'yellow',
  dolphin: 'violet',
  turtle: 'peach',
  octopus: 'blue',
  parrot: 'yellow',
  sloth: 'green',
  hedgehog: 'pink',
  robot: 'blue',
  alien: 'violet',
} as const satisfies Partial<Record<PictureId, string>>;

export type AvatarId = keyof typeof AVATAR_TINTS;

export const AVATAR_IDS = Object.keys(AVATAR_TINTS) as AvatarId[];

export const avatarIdSchema = z.enum(AVATAR_IDS);
