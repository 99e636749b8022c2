import type { FormErrors } from '@/domain/catalogue/formErrors';
import type { GameForm } from '@/domain/games/form';

export const SECTIONS = [
  { value: 'about', label: 'About' },
  { value: 'play', label: 'How it plays' },
] as const;

export type SectionId = (typeof SECTIONS)[number]['value'];

export interface SectionProps {
  form: GameForm;
  errors: FormErrors;
  onChange: (fields: Partial<GameForm>) => void;
}

const ABOUT_FIELDS = ['title', 'pictureId', 'description', 'topicId', 'tags'];

/** Returns the first section that shows one of `errors`. */
export function findInvalidSection(errors: FormErrors): SectionId {
  return ABOUT_FIELDS.some((name) => name in errors) ? 'about' : 'play';
}
