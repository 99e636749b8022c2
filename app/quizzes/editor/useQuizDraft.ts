import { createNextState } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useAccount } from '@/context/AccountContext';
import { createEmptyQuizForm, type QuizForm, toQuizForm } from '@/domain/quizzes/form';
import type { Quiz } from '@/domain/quizzes/quiz';
import { getQuizDraftStorage, type QuizDraft } from '@/services/quizzesDrafts';

/** `edit` mutates a copy of the form. */
export type UpdateForm = (edit: (form: QuizForm) => void) => void;

interface QuizDraftState {
  /** Undefined while the device is read. */
  draft: QuizDraft | undefined;
  /** Whether the latest change could not be written to the device. */
  hasStorageFailed: boolean;
  updateForm: UpdateForm;
  /** Removes the stored draft and returns to the saved quiz, or to an empty form. */
  discardDraft: () => void;
}

function createDraft(quiz?: Quiz): QuizDraft {
  return quiz
    ? { quizId: quiz.id, form: toQuizForm(quiz.definition) }
    : { quizId: createUuid(), form: createEmptyQuizForm() };
}

/** Holds the form of `quiz`, or of a new quiz, and writes every change to the device. */
export function useQuizDraft(quiz?: Quiz): QuizDraftState {
  const userId = useAccount().id;
  const [storage] = useState(() => getQuizDraftStorage(quiz?.id));
  const [initialDraft] = useState(() => createDraft(quiz));
  const [draft, setDraft] = useState<QuizDraft>();
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  useEffect(() => {
    storage.read(userId).then(
      (storedDraft) => setDraft(storedDraft ?? initialDraft),
      () => setDraft(initialDraft),
    );
  }, [storage, userId, initialDraft]);

  return {
    draft,
    hasStorageFailed,
    updateForm: (edit) => {
      if (!draft) return;
      const nextDraft = createNextState(draft, ({ form }) => void edit(form));
      setDraft(nextDraft);
      storage.write(userId, nextDraft).then(
        () => setHasStorageFailed(false),
        () => setHasStorageFailed(true),
      );
    },
    discardDraft: () => {
      setDraft(createDraft(quiz));
      setHasStorageFailed(false);
      // A draft that stays behind only reopens with text that was already sent.
      storage.remove(userId).catch(() => {});
    },
  };
}
