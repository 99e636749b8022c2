import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedList } from '@/components/posts/FeedList';
import { StatusBanners } from '@/components/StatusBanners';
import { AppText } from '@/components/ui/AppText';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import type { MessageStateProps } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import type { Challenge } from '@/domain/challenges/challenge';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchChallenge } from '@/services/challenges';

import { ChallengeFallback } from './ChallengeFallback';
import { ChallengeHero } from './ChallengeHero';
import { EnterButton } from './EnterButton';
import { formatChallengeDate } from './formatChallengeDate';
import { OwnEntryCard } from './OwnEntryCard';
import { PastWinners } from './PastWinners';
import { useChallengeStatus } from './useChallengeStatus';
import { useOwnEntry } from './useOwnEntry';
import { WinnerCard } from './WinnerCard';

const EMPTY_WHILE_OPEN: MessageStateProps = {
  pose: 'paint',
  title: 'No entries yet',
  message: 'They show up here once a moderator has checked them.',
};
const EMPTY_AFTER_CLOSING: MessageStateProps = { pose: 'sleep', title: 'No entries this time' };

function getTitle({ kind, state, date }: Challenge): string {
  if (kind === 'creator') return 'Creator Challenge';
  return state === 'open' ? 'Daily Challenge' : formatChallengeDate(date);
}

/** A component of its own, so that the countdown does not render the list of entries. */
function LiveChallengeHero({ challenge }: { challenge: Challenge }): ReactNode {
  return <ChallengeHero {...challenge} status={useChallengeStatus(challenge)} />;
}

function ChallengeDetails({ challenge }: { challenge: Challenge }): ReactNode {
  const { id, kind, state, winnerPostId } = challenge;
  const { role } = useAccount();
  const entry = useOwnEntry(id);
  const isOpen = state === 'open';
  const isWide = useIsWideWindow();

  const listHeader = (
    <View style={styles.listHeader}>
      <Gutter>
        <StatusBanners />
        <View style={[styles.summary, isWide && styles.row]}>
          <View style={isWide && styles.column}>
            <LiveChallengeHero challenge={challenge} />
          </View>
          {state === 'closed' && (
            <View style={isWide && styles.column}>
              <WinnerCard postId={winnerPostId} />
            </View>
          )}
        </View>
        {state !== 'closed' && entry.post && <OwnEntryCard post={entry.post} />}
      </Gutter>
      {isOpen && kind === 'daily' && <PastWinners />}
      <Gutter>
        <AppText role="heading" variant="heading">
          Entries
        </AppText>
      </Gutter>
    </View>
  );

  return (
    <Screen
      isFullWidth
      header={<StackHeader title={getTitle(challenge)} />}
      footer={isOpen && role === 'child' && <EnterButton challengeId={id} entry={entry} />}
    >
      <FeedList
        isGrid
        feed={{ kind: 'challenge', challengeId: id }}
        header={listHeader}
        empty={isOpen ? EMPTY_WHILE_OPEN : EMPTY_AFTER_CLOSING}
      />
    </Screen>
  );
}

export function ChallengeScreen({ route }: ScreenProps<'Challenge'>): ReactNode {
  const result = useLiveQuery(watchChallenge, route.params?.challengeId);
  const { hiddenUserIds } = useAccount();
  if (hiddenUserIds.includes(result.data?.authorId ?? ''))
    return <ChallengeFallback {...result} data={null} />;
  return result.data ? (
    <ChallengeDetails key={result.data.id} challenge={result.data} />
  ) : (
    <ChallengeFallback {...result} />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
  summary: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
});
