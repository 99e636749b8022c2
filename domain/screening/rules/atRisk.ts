import type { NormalizedText } from '../normalizeText';

import { containsAbuse } from './risk/abuse';
import { containsSelfHarm } from './risk/selfHarm';
import { containsSuicidalThought } from './risk/suicidalThoughts';

export function isChildAtRisk(text: NormalizedText): boolean {
  return containsSuicidalThought(text) || containsSelfHarm(text) || containsAbuse(text);
}
