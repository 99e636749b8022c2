import { gameSchema } from '@/domain/games/game';
import { scoreSchema } from '@/domain/games/scores';

import { defineCollection } from '../core/defineCollection';

export const games = defineCollection('games', gameSchema);
export const scores = defineCollection('scores', scoreSchema);
