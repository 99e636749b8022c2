import type { ReactNode } from 'react';

import { Button } from './Button';
import type { MascotPose } from './Mascot';
import { MascotNote } from './MascotNote';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  pose?: MascotPose;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  pose = 'think',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <MascotNote pose={pose} message={message} tint="warm" />
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} tone="neutral" onPress={onCancel} />
    </Sheet>
  );
}
