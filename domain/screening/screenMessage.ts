import type { ScreeningResult } from './categories';
import { normalizeText } from './normalizeText';
import { completesPhoneNumber } from './rules/splitPhone';
import { screenText } from './screenText';

/** Enough for a number that is sent one digit at a time, with its introduction. */
const MAX_PREVIOUS_TEXT_COUNT = 10;

/** Screens a chat message; `previousTexts` are the same author's preceding messages, oldest first. */
export function screenMessage(text: string, previousTexts: string[]): ScreeningResult {
  const result = screenText(text);
  if (result.verdict === 'block') return result;
  const recentTexts = [...previousTexts.slice(-MAX_PREVIOUS_TEXT_COUNT), text].map(normalizeText);
  return completesPhoneNumber(recentTexts) ? { verdict: 'block', category: 'phone' } : result;
}
