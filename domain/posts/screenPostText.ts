import type { ScreeningResult } from '../screening/categories';
import { screenFields } from '../screening/screenFields';

/** The tags are also screened as one text, which is how a card shows them. */
export function screenPostText({ caption, tags }: { caption: string; tags: string[] }): ScreeningResult {
  return screenFields([caption, ...tags, tags.join(' ')]);
}
