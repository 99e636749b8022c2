import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** Accents are kept, and so refused: without them the text could be another person's address. */
function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/^(mailto:|["“<])|["”>.,;]{1,3}$/g, '');
}

export const emailSchema = z
  .string()
  .max(MAX_EMAIL_LENGTH, 'emailInvalid')
  .transform(normalizeEmail)
  .pipe(z.email('emailInvalid'));
