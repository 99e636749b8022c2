import type { ScreeningResult } from './categories';
import { screenText } from './screenText';

export function screenMessage(text: string, previousTexts: string[]): ScreeningResult {
  const result = screenText(text);
  const joinedResult = screenText([...previousTexts, text].join(' '));
  return joinedResult.verdict === 'block' && joinedResult.category === 'phone' ? joinedResult : result;
}
