import type { FormErrors } from '@/domain/catalogue/formErrors';
import type { QuizForm } from '@/domain/quizzes/form';
import type { UpdateForm } from '@/hooks/useStoredDraft';

/** One page of the editor: the quiz's details, its results, or the question at an index. */
export type SectionId = 'about' | 'results' | number;

export interface SectionProps {
  form: QuizForm;
  errors: FormErrors;
  updateForm: UpdateForm<QuizForm>;
  /** Asks before running `remove`, which deletes typed text. */
  requestRemoval: (noun: string, remove: () => void) => void;
}

export function listSections({ type, questions }: QuizForm): { id: SectionId; label: string }[] {
  return [
    { id: 'about', label: 'About' },
    ...(type === 'personality' ? [{ id: 'results', label: 'Results' } as const] : []),
    ...questions.map((_question, index) => ({ id: index, label: `Question ${index + 1}` })),
  ];
}

function getSectionId(path: string): SectionId {
  const [field, index] = path.split('.');
  if (field === 'questions') return Number(index ?? 0);
  return field === 'results' ? 'results' : 'about';
}

export function hasSectionErrors(errors: FormErrors, sectionId: SectionId): boolean {
  return Object.keys(errors).some((path) => getSectionId(path) === sectionId);
}
