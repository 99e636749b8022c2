import type { Lesson } from '../lesson';

import { CUPCAKE_LESSON } from './cupcake';
import { DINOSAUR_LESSON } from './dinosaur';
import { KITTEN_LESSON } from './kitten';
import { PENGUIN_LESSON } from './penguin';
import { ROBOT_LESSON } from './robot';
import { ROCKET_LESSON } from './rocket';
import { UNICORN_LESSON } from './unicorn';
import { WHALE_LESSON } from './whale';

export const LESSONS: Lesson[] = [
  WHALE_LESSON,
  KITTEN_LESSON,
  ROCKET_LESSON,
  CUPCAKE_LESSON,
  UNICORN_LESSON,
  DINOSAUR_LESSON,
  ROBOT_LESSON,
  PENGUIN_LESSON,
];
