import type { ScreeningResult } from './categories';
import { screenFields } from './screenFields';

export function screenText(text: string): ScreeningResult {
  return screenFields([text]);
}
