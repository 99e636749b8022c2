import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RaisedTile } from '@/components/ui/RaisedTile';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import {
  CONTENT_REJECT_REASON_IDS,
  REJECT_REASONS,
  type RejectReason,
} from '@/domain/moderation/rejectReasons';

interface RejectSheetProps {
  onReject: (reason: RejectReason) => void;
  onClose: () => void;
}

/** Each reason shows the words that the author will read. */
export function RejectSheet({ onReject, onClose }: RejectSheetProps): ReactNode {
  const selectReason = (reason: RejectReason): void => {
    onReject(reason);
    onClose();
  };
  return (
    <Sheet isVisible title="Why is it rejected?" onClose={onClose}>
      {CONTENT_REJECT_REASON_IDS.map((reason) => (
        <RaisedTile
          key={reason}
          label={REJECT_REASONS[reason].label}
          onPress={() => selectReason(reason)}
          contentStyle={styles.reason}
        >
          <AppText variant="bodyStrong">{REJECT_REASONS[reason].label}</AppText>
          <AppText variant="caption" color="textSecondary">
            “{REJECT_REASONS[reason].explanation}”
          </AppText>
        </RaisedTile>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
