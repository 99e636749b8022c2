import type { ScreeningResult } from '../screening/categories';
import { screenFields } from '../screening/screenFields';
import { screenText } from '../screening/screenText';

import type { GroupContent } from './schema';

/** Screens each field, and the fields together for a phone number that is split over them. */
export function screenGroupText({ name, topic, description }: GroupContent): ScreeningResult {
  const texts = [name, topic, description];
  const combinedResult = screenText(texts.join(' '));
  const hasPhoneNumber = combinedResult.verdict === 'block' && combinedResult.category === 'phone';
  return hasPhoneNumber ? combinedResult : screenFields(texts);
}
