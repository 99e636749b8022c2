import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { QueryList } from '@/components/lists/QueryList';
import { PostTilesSkeleton } from '@/components/posts/PostTile';
import { getPostLabel, PostVisual } from '@/components/posts/PostVisual';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { MessageState } from '@/components/ui/MessageState';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { type Challenge, MAX_PENDING_ENTRY_COUNT } from '@/domain/challenges/challenge';
import type { Post } from '@/domain/posts/schema';
import type { ListSource } from '@/hooks/listSource';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useTileColumnCount } from '@/hooks/useTileColumnCount';
import { watchChallenge, watchPendingEntries } from '@/services/challenges';
import { useListApprovedEntriesInfiniteQuery } from '@/store/challengesApi';

import { ChallengeFallback } from './ChallengeFallback';
import { VerdictSheet } from './VerdictSheet';

function useApprovedEntries(challengeId: string): ListSource<Post> {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } =
    useListApprovedEntriesInfiniteQuery(challengeId);
  return {
    data: data?.pages.flatMap(({ items }) => items),
    error,
    refetch,
    fetchNextPage: hasNextPage ? () => !isFetching && fetchNextPage() : undefined,
  };
}

function describePendingEntries(pendingCount: number): string {
  if (pendingCount === 1) return '1 entry is still in Review.';
  return `${pendingCount}${pendingCount < MAX_PENDING_ENTRY_COUNT ? '' : ' or more'} entries are still in Review.`;
}

function EntryPicker({ challenge }: { challenge: Challenge }): ReactNode {
  const entries = useApprovedEntries(challenge.id);
  const pendingCount = useLiveQuery(watchPendingEntries, challenge.id).data?.length ?? 0;
  const columnCount = useTileColumnCount();
  const [verdict, setVerdict] = useState<{ winner: Post | null } | null>(null);

  const listHeader = (
    <Gutter style={styles.listHeader}>
      <AppText role="heading" variant="title">
        {challenge.prompt}
      </AppText>
      {pendingCount > 0 && (
        <Banner
          icon="time"
          tint="yellow"
          title={describePendingEntries(pendingCount)}
          message="Only approved entries can win."
        />
      )}
    </Gutter>
  );

  return (
    <Screen
      isFullWidth
      background="surface"
      header={<StackHeader title="Pick a winner" background="surface" />}
      footer={
        <Button label="Close with no winner" tone="caution" onPress={() => setVerdict({ winner: null })} />
      }
    >
      <QueryList
        source={entries}
        columnCount={columnCount}
        header={listHeader}
        skeleton={<PostTilesSkeleton />}
        empty={{ pose: 'sleep', title: 'No approved entries' }}
        renderItem={(post) => (
          <Touchable label={getPostLabel(post)} onPress={() => setVerdict({ winner: post })}>
            <Card isFullBleed>
              <PostVisual post={post} isThumbnail />
              <AppText variant="captionStrong" numberOfLines={1} style={styles.authorName}>
                {post.author?.username}
              </AppText>
            </Card>
          </Touchable>
        )}
      />
      {verdict && (
        <VerdictSheet challengeId={challenge.id} winner={verdict.winner} onClose={() => setVerdict(null)} />
      )}
    </Screen>
  );
}

function JudgingDone({ winnerPostId }: Pick<Challenge, 'winnerPostId'>): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen background="surface" header={<StackHeader background="surface" />}>
      <MessageState
        pose="cheer"
        title={winnerPostId === null ? 'Challenge closed' : 'Winner picked'}
        message="Everyone who entered gets a notification."
        action={{ label: 'Done', onPress: () => navigation.goBack() }}
      />
    </ScrollScreen>
  );
}

/** It follows the live challenge, so it also ends when another moderator decides first. */
export function ChallengeJudgingScreen({ route }: ScreenProps<'ChallengeJudging'>): ReactNode {
  const result = useLiveQuery(watchChallenge, route.params.challengeId);
  const challenge = result.data;
  if (!challenge) return <ChallengeFallback {...result} />;
  if (challenge.state === 'closed') return <JudgingDone winnerPostId={challenge.winnerPostId} />;
  return <EntryPicker challenge={challenge} />;
}

const styles = StyleSheet.create({
  listHeader: { paddingVertical: SPACING.sm },
  authorName: { padding: SPACING.md },
});
