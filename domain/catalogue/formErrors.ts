import { BLOCK_MESSAGES } from '../screening/messages';
import { screenText } from '../screening/screenText';

export interface TextField {
  /** The key of the field's error, such as `questions.0.text`. */
  path: string;
  text: string;
}

/** Maps a field's path to its message. */
export type FormErrors = Partial<Record<string, string>>;

/** Returns the first screening error of each path. */
export function getScreeningErrors(fields: TextField[]): FormErrors {
  const errors: FormErrors = {};
  for (const { path, text } of fields) {
    const screening = screenText(text);
    if (screening.verdict !== 'block') continue;
    const { title, hint } = BLOCK_MESSAGES[screening.category];
    errors[path] ??= `${title}. ${hint}`;
  }
  return errors;
}
