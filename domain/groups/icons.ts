import { z } from 'zod';

import type { StickerId } from '../pictures';

/** The pictures that a Group can have, each with the tint of its circle. */
export const GROUP_ICON_TINTS = {
  dragon: 'green',
  unicorn: 'pink',
  cat: 'yellow',
  dog: 'peach',
  trex: 'green',
  whale: 'blue',
  rocket: 'violet',
  robot: 'blue',
  palette: 'peach',
  books: 'yellow',
  guitar: 'pink',
  clapperboard: 'violet',
  gameController: 'violet',
  soccerBall: 'green',
  basketball: 'peach',
  balletShoes: 'pink',
  pizza: 'yellow',
  cupcake: 'pink',
  testTube: 'blue',
  bricks: 'peach',
  rainbow: 'blue',
  sunflower: 'green',
  castle: 'violet',
  laugh: 'yellow',
} as const satisfies Partial<Record<StickerId, string>>;

export type GroupIconId = keyof typeof GROUP_ICON_TINTS;

export const GROUP_ICON_IDS = Object.keys(GROUP_ICON_TINTS) as GroupIconId[];

export const groupIconIdSchema = z.enum(GROUP_ICON_IDS);
