import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { REJECT_REASONS, type RejectReason } from '@/domain/moderation/rejectReasons';

import { AppText } from '../ui/AppText';
import { RaisedTile } from '../ui/RaisedTile';

interface ReasonTilesProps {
  reasons: RejectReason[];
  disabled?: boolean;
  onSelect: (reason: RejectReason) => void;
}

/** Each reason shows the words that the author will read. */
export function ReasonTiles({ reasons, disabled, onSelect }: ReasonTilesProps): ReactNode {
  return reasons.map((reason) => (
    <RaisedTile
      key={reason}
      label={REJECT_REASONS[reason].label}
      disabled={disabled}
      onPress={() => onSelect(reason)}
      contentStyle={styles.reason}
    >
      <AppText variant="bodyStrong">{REJECT_REASONS[reason].label}</AppText>
      <AppText variant="caption" color="textSecondary">
        “{REJECT_REASONS[reason].explanation}”
      </AppText>
    </RaisedTile>
  ));
}

const styles = StyleSheet.create({
  reason: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
