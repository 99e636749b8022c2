import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { showErrorToast } from '@/components/errors';
import { showToast } from '@/components/ui/Toast';
import type { Draft, DraftFields } from '@/domain/drafts/schema';
import {
  type CaptionProblem,
  getCaptionProblem,
  getPostContent,
  getTagProblem,
  type TagProblem,
} from '@/domain/drafts/sharing';
import { POST_LIMITS } from '@/domain/posts/schema';
import { screenPostText } from '@/domain/posts/screenPostText';
import { screenText } from '@/domain/screening/screenText';
import { useSafetyReminder } from '@/hooks/useSafetyReminder';
import { useTextScreening } from '@/hooks/useTextScreening';
import { useAppDispatch } from '@/store';
import { enqueueDraft } from '@/store/draftThunks';

import { useAutosave } from '../useAutosave';

import { useReplaceFlow } from './useReplaceFlow';

const CAPTION_ERRORS: Record<CaptionProblem, string> = {
  empty: 'Write something first.',
  tooLong: 'That’s a bit long. Take a few words out.',
  tooManyMentions: `You can mention up to ${POST_LIMITS.maxMentions} friends.`,
};

const TAG_ERRORS: Record<TagProblem, string> = {
  tooMany: `Pick up to ${POST_LIMITS.maxTags} tags. A #word in your post counts too.`,
  tooLong: `A tag can have up to ${POST_LIMITS.maxTagLength} letters.`,
};

interface PublishForm {
  fields: DraftFields;
  tags: string[];
  captionError: string | null;
  tagError: string | null;
  isSubmitting: boolean;
  changeFields: (changes: Partial<DraftFields>) => void;
  submitForm: () => void;
  sheets: ReactNode;
}

/** Keeps the typed fields in the draft, and queues it once its text has passed screening on the device. */
export function usePublishForm(draft: Draft): PublishForm {
  const dispatch = useAppDispatch();
  const replaceFlow = useReplaceFlow();
  const acceptScreeningResult = useTextScreening();
  const { runAfterReminder, reminderSheet } = useSafetyReminder('post');
  const { scheduleSave, saveNow, leaveSheet } = useAutosave(draft);
  const [fields, setFields] = useState<DraftFields>(draft);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);

  const content = getPostContent(fields);
  const captionProblem = getCaptionProblem(draft.kind, content);
  const tagProblem = getTagProblem(content);
  const captionError = captionProblem && CAPTION_ERRORS[captionProblem];
  const tagError = tagProblem && TAG_ERRORS[tagProblem];

  const changeFields = (changes: Partial<DraftFields>): void => {
    setFields((current) => ({ ...current, ...changes }));
    scheduleSave(changes);
  };

  const queueDraft = async (): Promise<void> => {
    setIsSubmitting(true);
    try {
      if (!(await saveNow())) return showErrorToast({ code: 'storageFailed' });
      await dispatch(enqueueDraft(draft));
      replaceFlow({ name: 'ModerationPending', params: { draftId: draft.id } });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSubmitting(false);
    }
  };

  const submitForm = (): void => {
    setHasTriedSubmit(true);
    // The field may have scrolled out of view, so its error is also a toast.
    const fieldError = captionError ?? tagError;
    if (fieldError) return showToast({ kind: 'warning', title: fieldError });
    // Parsing strips the punctuation by which an address or a link typed among the tags is recognized.
    const results = [screenText(fields.tagText), screenPostText(content)];
    if (!results.every(acceptScreeningResult)) return;
    Keyboard.dismiss();
    runAfterReminder(queueDraft);
  };

  return {
    fields,
    tags: content.tags,
    captionError: captionProblem === 'empty' && !hasTriedSubmit ? null : captionError,
    tagError,
    isSubmitting,
    changeFields,
    submitForm,
    sheets: reminderSheet ?? leaveSheet,
  };
}
