import type { ScreeningResult } from './categories';
import { screenText } from './screenText';

export function screenFields(texts: string[]): ScreeningResult {
  return texts.map(screenText).find(({ verdict }) => verdict !== 'allow') ?? { verdict: 'allow' };
}
