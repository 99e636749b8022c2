import { type ReactNode, useState } from 'react';

import { Button } from '../ui/Button';
import { MascotNote } from '../ui/MascotNote';
import { Sheet } from '../ui/Sheet';

interface DiscardableSheetProps {
  title: string;
  hasTypedText: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before closing would lose typed text. */
export function DiscardableSheet({
  title,
  hasTypedText,
  onClose,
  children,
}: DiscardableSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet isVisible title={title} onClose={hasTypedText ? () => setIsConfirming(true) : onClose}>
      {isConfirming ? (
        <>
          <MascotNote pose="think" tint="warm" message="What you typed isn’t sent yet." />
          <Button label="Keep editing" onPress={() => setIsConfirming(false)} />
          <Button label="Discard" tone="caution" onPress={onClose} />
        </>
      ) : (
        children
      )}
    </Sheet>
  );
}
