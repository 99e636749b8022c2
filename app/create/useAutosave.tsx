import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '@/components/errors';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Draft, DraftFields, DraftPicture } from '@/domain/drafts/schema';
import { useAppDispatch } from '@/store';
import { saveDraft } from '@/store/draftThunks';

import type { SaveStatus } from './editor/StatusLine';

/** Counted from the first unsaved edit, so that steady drawing cannot postpone the save. */
const AUTOSAVE_DELAY_MS = 700;
const RETRY_INTERVAL_MS = 5000;

const LEAVE_QUESTIONS = {
  unsaved: {
    title: 'Leave without saving?',
    message: 'This device may be full. If you leave now, your newest changes will be lost.',
  },
  erased: {
    title: 'Leave it blank?',
    message: 'Your drawing will be gone for good. Stay and tap Undo or Redo to bring it back.',
  },
};

type DraftChanges = Partial<DraftFields & DraftPicture>;

interface Autosave {
  saveStatus: SaveStatus;
  scheduleSave: (changes: DraftChanges) => void;
  /** Saves at once, and resolves to whether every change so far is stored. */
  saveNow: () => Promise<boolean>;
  /** Asks before the screen closes on changes that cannot be saved, or on an erased drawing. */
  leaveSheet: ReactNode;
}

/**
 * Saves changes to `draft` after a short delay, when the app leaves the foreground, and on leaving.
 * A failed save is shown and retried. `hasErasedDrawing` means that leaving deletes an earlier drawing.
 */
export function useAutosave(draft: Draft, hasErasedDrawing = false): Autosave {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const unsavedChangesRef = useRef<DraftChanges | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const saveNow = async (): Promise<boolean> => {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    const changes = unsavedChangesRef.current;
    if (!changes) return true;
    try {
      await dispatch(saveDraft(draft, changes));
    } catch {
      setSaveStatus('failed');
      return false;
    }
    if (unsavedChangesRef.current === changes) {
      unsavedChangesRef.current = null;
      setSaveStatus('saved');
    }
    return true;
  };

  const scheduleSave = (changes: DraftChanges): void => {
    unsavedChangesRef.current = { ...unsavedChangesRef.current, ...changes };
    setSaveStatus((status) => (status === 'failed' ? status : 'saving'));
    // A stroke that backgrounding interrupts ends after the state change, when timers no longer fire.
    if (AppState.currentState === 'background') void saveNow();
    else timerRef.current ??= setTimeout(saveNow, AUTOSAVE_DELAY_MS);
  };

  const saveChanges = useEffectEvent(() => void saveNow());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveChanges);
    return () => {
      subscription.remove();
      // A sign-out or a consent closes the screen without asking the navigator.
      saveChanges();
    };
  }, []);

  useEffect(() => {
    if (saveStatus !== 'failed') return;
    showErrorToast({ code: 'storageFailed' });
    const timer = setInterval(saveChanges, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [saveStatus]);

  usePreventRemove(
    hasErasedDrawing || saveStatus === 'saving' || saveStatus === 'failed',
    ({ data: { action } }) => {
      if (hasErasedDrawing) return setBlockedAction(action);
      void saveNow().then((isSaved) => (isSaved ? navigation.dispatch(action) : setBlockedAction(action)));
    },
  );

  const leaveSheet = blockedAction && (
    <ConfirmSheet
      isVisible
      pose="oops"
      {...LEAVE_QUESTIONS[hasErasedDrawing ? 'erased' : 'unsaved']}
      confirmLabel="Leave anyway"
      cancelLabel="Stay here"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { saveStatus, scheduleSave, saveNow, leaveSheet };
}
