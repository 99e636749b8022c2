import type { SelfieFilterId } from '@/domain/selfie/filters';

import { ALIEN, FROG, PANDA, PIRATE_CAT, POTATO } from './characters';
import { BREAKFAST, MUSTACHE, ROYAL_PIG } from './costumes';
import type { Layer } from './layers';
import { DIVER, MONSTER, PUPPY, UNICORN } from './masks';

/** Each filter's layers, back to front. Together they paint `COVERED_ZONES` opaquely. */
export const DISGUISES: Record<SelfieFilterId, Layer[]> = {
  royalPig: ROYAL_PIG,
  puppy: PUPPY,
  monster: MONSTER,
  diver: DIVER,
  unicorn: UNICORN,
  breakfast: BREAKFAST,
  pirateCat: PIRATE_CAT,
  mustache: MUSTACHE,
  frog: FROG,
  panda: PANDA,
  potato: POTATO,
  alien: ALIEN,
};
