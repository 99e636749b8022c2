import type { ScreeningResult } from '../screening/categories';
import { screenFields } from '../screening/screenFields';

import type { GroupContent } from './schema';

export function screenGroupText({ name, topic, description }: GroupContent): ScreeningResult {
  return screenFields([name, topic, description]);
}
