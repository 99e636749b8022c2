import type { ReactNode } from 'react';

import { REJECT_REASONS, type RejectReason } from '@/domain/moderation/rejectReasons';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const WARNING = 'This can’t be undone.';

interface ConfirmationStepProps {
  reason: RejectReason;
  /** What confirming does. */
  effect: string;
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onBack: () => void;
}

/** Replaces a sheet's `ReasonTiles` before a rejection or removal that cannot be undone. */
export function ConfirmationStep({
  reason,
  effect,
  confirmLabel,
  isLoading,
  onConfirm,
  onBack,
}: ConfirmationStepProps): ReactNode {
  useAnnouncement(`${WARNING} ${effect}`);
  return (
    <>
      <Banner icon="warning" tint="yellow" title={WARNING} message={effect} />
      <AppText color="textSecondary">
        Reason: <AppText variant="bodyStrong">{REJECT_REASONS[reason].label}</AppText>
      </AppText>
      <Button label={confirmLabel} tone="danger" isLoading={isLoading} onPress={onConfirm} />
      <Button label="Change the reason" tone="neutral" disabled={isLoading} onPress={onBack} />
    </>
  );
}
