import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { PostCardSkeleton } from '@/components/posts/PostCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MascotNote } from '@/components/ui/MascotNote';
import { MessageState, type MessageStateProps } from '@/components/ui/MessageState';
import { TextButton } from '@/components/ui/TextButton';
import { getErrorMessage } from '@/constants/errorMessages';
import { SIZES, SPACING } from '@/constants/theme';
import { type ClaimedCase, getCaseKey } from '@/domain/moderation/cases';

import { CaseCard } from './CaseCard';
import { RejectSheet } from './RejectSheet';
import type { FailedDecision, ReviewQueue, SentDecision } from './useReviewQueue';

function getActionLabels({ targetType, targetId }: ClaimedCase): { reject: string; approve: string } {
  if (targetType !== 'report') return { reject: 'Reject', approve: 'Approve' };
  // A profile holds nothing to remove; the author's row leads to muting and banning.
  return targetId.startsWith('user_')
    ? { reject: 'Uphold', approve: 'Dismiss' }
    : { reject: 'Remove', approve: 'Keep' };
}

function formatDecision({ claimedCase: { targetType, author }, decision }: SentDecision): string {
  const approval = targetType === 'report' ? 'Kept' : 'Approved';
  return `${decision.outcome === 'approved' ? approval : 'Rejected'} · ${author.username}`;
}

function FailureNote({ failure: { claimedCase, error } }: { failure: FailedDecision }): ReactNode {
  const { title, message } = getErrorMessage(error);
  return (
    <MascotNote
      pose="oops"
      tint="pink"
      title={`Your decision for ${claimedCase.author.username} wasn’t saved`}
      message={`${title}. ${message}`}
    />
  );
}

interface CasePaneProps {
  reviewQueue: ReviewQueue;
  emptyState: MessageStateProps;
}

/** The current case above its Approve, Reject and Undo buttons. */
export function CasePane({ reviewQueue, emptyState }: CasePaneProps): ReactNode {
  const {
    cases,
    currentCase,
    error,
    failure,
    lastDecision,
    isUndoing,
    refetch,
    decideCase,
    undoLastDecision,
  } = reviewQueue;
  const [caseToReject, setCaseToReject] = useState<ClaimedCase | null>(null);
  const [seenCaseKey, setSeenCaseKey] = useState<string | null>(null);
  const scrollView = useRef<ScrollView>(null);
  const currentKey = currentCase && getCaseKey(currentCase);
  const failedDecision = failure?.claimedCase.id === caseToReject?.id ? failure?.decision : undefined;

  useEffect(() => scrollView.current?.scrollTo({ y: 0, animated: false }), [currentKey]);

  return (
    <View style={styles.pane}>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        {failure && <FailureNote failure={failure} />}
        {!cases && (error ? <ErrorState error={error} onRetry={refetch} /> : <PostCardSkeleton />)}
        {cases?.length === 0 && <MessageState {...emptyState} />}
        <View>
          {cases?.map((claimedCase) => (
            <CaseCard
              key={getCaseKey(claimedCase)}
              claimedCase={claimedCase}
              isCurrent={claimedCase === currentCase}
              onSeen={setSeenCaseKey}
            />
          ))}
        </View>
      </ScrollView>
      {lastDecision && (
        <View style={styles.undoRow}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {formatDecision(lastDecision)}
          </AppText>
          <TextButton
            label="Undo"
            icon="arrow-undo"
            disabled={isUndoing}
            onPress={() => void undoLastDecision()}
          />
        </View>
      )}
      {currentCase && (
        <View style={styles.actions}>
          <Button
            label={getActionLabels(currentCase).reject}
            icon="close"
            tone="caution"
            style={styles.fill}
            onPress={() => setCaseToReject(currentCase)}
          />
          <Button
            label={getActionLabels(currentCase).approve}
            icon="checkmark"
            tone="success"
            disabled={seenCaseKey !== currentKey}
            style={styles.fill}
            onPress={() => void decideCase(currentCase, { outcome: 'approved' })}
          />
        </View>
      )}
      {caseToReject && (
        <RejectSheet
          moderationCase={caseToReject}
          initialNote={failedDecision?.outcome === 'rejected' ? failedDecision.note : undefined}
          onReject={(decision) => void decideCase(caseToReject, decision)}
          onClose={() => setCaseToReject(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, maxWidth: SIZES.maxContentWidth },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  undoRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.gutter },
  actions: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  fill: { flex: 1 },
});
