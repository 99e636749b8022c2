import type { ReactNode } from 'react';

import { ConfirmSheet } from '../ui/ConfirmSheet';

export interface Removal {
  noun: string;
  remove: () => void;
}

/** Asks before an editor throws away what was typed. Renders nothing without a `removal`. */
export function DiscardSheet({
  removal,
  onClose,
}: {
  removal: Removal | null;
  onClose: () => void;
}): ReactNode {
  if (!removal) return null;
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={`Remove this ${removal.noun}?`}
      message="What you wrote in it will be gone."
      confirmLabel="Remove"
      cancelLabel="Keep it"
      onConfirm={() => {
        onClose();
        removal.remove();
      }}
      onCancel={onClose}
    />
  );
}
