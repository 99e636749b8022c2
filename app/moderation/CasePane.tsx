import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PostCardSkeleton } from '@/components/posts/PostCard';
import { MascotNote } from '@/components/ui/MascotNote';
import { MessageState, type MessageStateProps } from '@/components/ui/MessageState';
import { getErrorMessage } from '@/constants/errorMessages';
import { SIZES, SPACING } from '@/constants/theme';
import { getCaseKey } from '@/domain/moderation/cases';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { CaseCard } from './CaseCard';
import { DecisionBar } from './DecisionBar';
import type { FailedDecision, ReviewQueue } from './useReviewQueue';

function FailureNote({ failure: { claimedCase, error } }: { failure: FailedDecision }): ReactNode {
  const title = `Your decision for ${claimedCase.author.username} wasn’t saved`;
  const cause = getErrorMessage(error);
  useAnnouncement(title);
  return <MascotNote pose="oops" tint="pink" title={title} message={`${cause.title}. ${cause.message}`} />;
}

interface CasePaneProps {
  reviewQueue: ReviewQueue;
  emptyState: MessageStateProps;
}

/** The current case above its decision buttons. */
export function CasePane({ reviewQueue, emptyState }: CasePaneProps): ReactNode {
  const { cases, currentCase, error, failure, refetch } = reviewQueue;
  const [seenCaseKey, setSeenCaseKey] = useState<string | null>(null);
  const scrollView = useRef<ScrollView>(null);
  const currentKey = currentCase && getCaseKey(currentCase);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [currentKey]);

  return (
    <View style={styles.pane}>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <OfflineBanner message="Decisions can’t be saved." />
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
      <DecisionBar reviewQueue={reviewQueue} canApprove={seenCaseKey === currentKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, maxWidth: SIZES.maxContentWidth },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
