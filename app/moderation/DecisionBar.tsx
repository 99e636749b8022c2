import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import type { ClaimedCase } from '@/domain/moderation/cases';
import type { Decision } from '@/domain/moderation/commands';

import { getDecisionLabels } from './getDecisionLabels';
import { RejectSheet } from './RejectSheet';
import type { ReviewQueue, SentDecision } from './useReviewQueue';

function formatDecision({ claimedCase, decision }: SentDecision): string {
  const outcomeLabel = decision.outcome === 'approved' ? getDecisionLabels(claimedCase).approved : 'Rejected';
  return `${outcomeLabel} · ${claimedCase.author.username}`;
}

function SkipAndUndoRow({ reviewQueue }: { reviewQueue: ReviewQueue }): ReactNode {
  const { currentCase, lastDecision, isUndoing, skipCase, undoLastDecision } = reviewQueue;
  return (
    <View style={styles.row}>
      {currentCase && (
        <TextButton label="Skip" icon="play-skip-forward" onPress={() => skipCase(currentCase)} />
      )}
      {lastDecision && (
        <>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.summary}>
            {formatDecision(lastDecision)}
          </AppText>
          <TextButton
            label="Undo"
            icon="arrow-undo"
            disabled={isUndoing}
            onPress={() => void undoLastDecision()}
          />
        </>
      )}
    </View>
  );
}

interface DecisionBarProps {
  reviewQueue: ReviewQueue;
  /** False until the moderator has had all of the current case in view. */
  canApprove: boolean;
}

/** Skip, Undo, Reject and Approve. A sheet keeps the case that opened it, even if the current case changes. */
export function DecisionBar({ reviewQueue, canApprove }: DecisionBarProps): ReactNode {
  const { currentCase, failure, decideCase } = reviewQueue;
  const [caseToReject, setCaseToReject] = useState<ClaimedCase | null>(null);
  const [formToApprove, setFormToApprove] = useState<ClaimedCase | null>(null);
  const failedDecision = failure?.claimedCase.id === caseToReject?.id ? failure?.decision : undefined;

  function submitDecision(claimedCase: ClaimedCase, decision: Decision): void {
    AccessibilityInfo.announceForAccessibility(formatDecision({ claimedCase, decision }));
    void decideCase(claimedCase, decision);
  }

  function approveCase(claimedCase: ClaimedCase): void {
    setFormToApprove(null);
    submitDecision(claimedCase, { outcome: 'approved' });
  }

  return (
    <>
      <SkipAndUndoRow reviewQueue={reviewQueue} />
      {currentCase && (
        <View style={styles.actions}>
          <Button
            label={getDecisionLabels(currentCase).reject}
            icon="close"
            tone="caution"
            style={styles.action}
            onPress={() => setCaseToReject(currentCase)}
          />
          <Button
            label={getDecisionLabels(currentCase).approve}
            icon="checkmark"
            tone="success"
            disabled={!canApprove}
            style={styles.action}
            onPress={() =>
              currentCase.targetType === 'consentForm'
                ? setFormToApprove(currentCase)
                : approveCase(currentCase)
            }
          />
        </View>
      )}
      {caseToReject && (
        <RejectSheet
          moderationCase={caseToReject}
          initialNote={failedDecision?.outcome === 'rejected' ? failedDecision.note : undefined}
          onReject={(decision) => submitDecision(caseToReject, decision)}
          onClose={() => setCaseToReject(null)}
        />
      )}
      {formToApprove && (
        <ConfirmSheet
          isVisible
          title="Are you sure?"
          message={`This can’t be undone. ${formToApprove.author.username} can share selfies, and the photo of the form is erased.`}
          confirmLabel="Approve form"
          onConfirm={() => approveCase(formToApprove)}
          onCancel={() => setFormToApprove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  summary: { flex: 1, textAlign: 'right' },
  actions: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  // The buttons are equally wide, unless large text needs more room for the longer label.
  action: { minWidth: '42%', flexGrow: 1, flexShrink: 1 },
});
