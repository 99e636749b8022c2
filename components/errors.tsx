import type { ReactNode } from 'react';

import { getErrorMessage } from '@/constants/errorMessages';
import { getErrorCode, isTransientError } from '@/domain/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { MascotNote } from './ui/MascotNote';
import { MessageState } from './ui/MessageState';
import { showToast } from './ui/Toast';

export function showErrorToast(error: unknown): void {
  showToast({ kind: 'error', ...getErrorMessage(error) });
}

/** A failed action, beside the form that caused it. Renders nothing without an error. */
export function ErrorNote({ error }: { error: unknown }): ReactNode {
  const errorMessage = error ? getErrorMessage(error) : null;
  useAnnouncement(errorMessage && [errorMessage.title, errorMessage.message].join(' '));
  return errorMessage && <MascotNote pose="oops" tint="pink" {...errorMessage} />;
}

/** Fills the screen when its content cannot be shown: a failed load, or a feature that is turned off. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const isTransient = isTransientError(getErrorCode(error));
  return (
    <MessageState
      pose={isTransient ? 'oops' : 'sleep'}
      {...getErrorMessage(error)}
      action={
        isTransient && onRetry ? { label: 'Try again', icon: 'refresh', onPress: () => onRetry() } : undefined
      }
    />
  );
}
