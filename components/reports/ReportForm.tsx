import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import {
  REPORT_REASON_IDS,
  REPORT_REASONS,
  type ReportReason,
  type ReportSubject,
} from '@/domain/reports/schema';
import { useCreateReportMutation } from '@/store/reportsApi';

import { ErrorNote } from '../errors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { MessageState } from '../ui/MessageState';
import { Picture } from '../ui/Picture';
import { RaisedTile } from '../ui/RaisedTile';

interface ReasonTileProps {
  reason: ReportReason;
  isSelected: boolean;
  onPress: () => void;
}

function ReasonTile({ reason, isSelected, onPress }: ReasonTileProps): ReactNode {
  const { childLabel, pictureId } = REPORT_REASONS[reason];
  return (
    <RaisedTile
      label={childLabel}
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'selected' : 'neutral'}
      onPress={onPress}
      contentStyle={styles.reason}
    >
      <Picture pictureId={pictureId} size={32} />
      <AppText variant="secondaryStrong" style={styles.reasonLabel}>
        {childLabel}
      </AppText>
      {isSelected && <Icon name="checkmark-circle" color="primaryText" />}
    </RaisedTile>
  );
}

/** The content of a Sheet: the reasons, and then a thank-you. */
export function ReportForm({
  targetType,
  targetId,
  onDone,
}: ReportSubject & { onDone: () => void }): ReactNode {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [createReport, { isLoading, isSuccess, error }] = useCreateReportMutation();

  if (isSuccess && reason !== null) {
    return (
      <MessageState
        pose="wave"
        title="Thank you for telling us"
        message={
          REPORT_REASONS[reason].isUrgent
            ? 'A real person will look at this first. Please tell a grown-up you trust, too.'
            : 'A real person will take a look. You help keep Doodlecove kind.'
        }
        action={{ label: 'Done', onPress: onDone }}
      />
    );
  }
  return (
    <>
      <AppText color="textSecondary">What’s wrong? They won’t know who told us.</AppText>
      <View role="radiogroup" style={styles.reasons}>
        {REPORT_REASON_IDS.map((id) => (
          <ReasonTile key={id} reason={id} isSelected={id === reason} onPress={() => setReason(id)} />
        ))}
      </View>
      <ErrorNote error={error} />
      <Button
        label="Send report"
        icon="flag"
        disabled={reason === null}
        isLoading={isLoading}
        onPress={() => reason && void createReport({ targetType, targetId, reason })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: SPACING.sm },
  reason: {
    minHeight: SIZES.control - SIZES.edge,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  reasonLabel: { flex: 1 },
});
