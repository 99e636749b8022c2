import { CommandError } from '@/domain/errors';
import type { ScreeningResult } from '@/domain/screening/categories';
import { screenText } from '@/domain/screening/screenText';

/** Throws `textBlocked` for a prompt that must not be stored. */
export function screenPrompt(prompt: string): ScreeningResult {
  const screening = screenText(prompt);
  if (screening.verdict === 'block') {
    throw new CommandError('textBlocked', `prompt is blocked as ${screening.category}.`);
  }
  return screening;
}
