import type { NormalizedText } from '../normalizeText';

import { containsExclusion } from './hostility/exclusion';
import { hasHostileTone } from './hostility/hostileTone';
import { containsInsult } from './hostility/insults';
import { containsMockery } from './hostility/mockery';

export function containsBullying(text: NormalizedText): boolean {
  return containsInsult(text) || containsExclusion(text) || containsMockery(text) || hasHostileTone(text);
}
