import { createNextState } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { StoredValue } from '@/services/deviceStorage';

/** `edit` mutates a copy of the form. */
export type UpdateForm<Form> = (edit: (form: Form) => void) => void;

interface StoredDraft<Draft extends { form: object }> {
  /** Undefined while the device is read. */
  draft: Draft | undefined;
  /** Whether the latest change could not be written to the device. */
  hasStorageFailed: boolean;
  updateForm: UpdateForm<Draft['form']>;
  /** Removes the stored draft and returns to the result of `createDraft`. */
  discardDraft: () => void;
}

/** Holds an editor's form and writes every change to the device. The first render's storage is kept. */
export function useStoredDraft<Draft extends { form: object }>(
  initialStorage: StoredValue<Draft>,
  createDraft: () => Draft,
): StoredDraft<Draft> {
  const userId = useAccount().id;
  const [storage] = useState(initialStorage);
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState<Draft>();
  // After a failed read a draft may be stored that this editor has not shown, so nothing replaces it.
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    storage.read(userId).then(
      (storedDraft) => setDraft(storedDraft ?? initialDraft),
      () => {
        setHasReadFailed(true);
        setDraft(initialDraft);
      },
    );
  }, [storage, userId, initialDraft]);

  return {
    draft,
    hasStorageFailed: hasReadFailed || hasWriteFailed,
    updateForm: (edit) => {
      if (!draft) return;
      const nextDraft = { ...draft, form: createNextState(draft.form, (form) => void edit(form)) };
      setDraft(nextDraft);
      if (hasReadFailed) return;
      storage.write(userId, nextDraft).then(
        () => setHasWriteFailed(false),
        () => setHasWriteFailed(true),
      );
    },
    discardDraft: () => {
      setDraft(createDraft());
      setHasWriteFailed(false);
      if (hasReadFailed) return;
      // A draft that stays behind only reopens with text that was already sent.
      storage.remove(userId).catch(() => {});
    },
  };
}
