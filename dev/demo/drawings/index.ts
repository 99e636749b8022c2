import { ANIMAL_DRAWINGS } from './animals';
import { FOOD_DRAWINGS } from './food';
import { HOBBY_DRAWINGS } from './hobbies';
import { MAGIC_DRAWINGS } from './magic';
import { MONSTER_PARTY_DRAWINGS } from './monsterParty';
import { NATURE_DRAWINGS } from './nature';
import { OCEAN_DRAWINGS } from './ocean';
import { SPACE_DRAWINGS } from './space';
import { STUDIO_DRAWINGS } from './studio';

/** The demo community's posts. The drawings and their captions are model-written. */
export const DEMO_DRAWINGS = {
  ...ANIMAL_DRAWINGS,
  ...FOOD_DRAWINGS,
  ...HOBBY_DRAWINGS,
  ...MAGIC_DRAWINGS,
  ...MONSTER_PARTY_DRAWINGS,
  ...NATURE_DRAWINGS,
  ...OCEAN_DRAWINGS,
  ...SPACE_DRAWINGS,
  ...STUDIO_DRAWINGS,
};
