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
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchChallenge } from '@/services/challenges';

import { ChallengeFallback } from './ChallengeFallback';
import { ChallengeHero, ChallengeStatus } from './ChallengeHero';
import { EnterButton } from './EnterButton';
import { formatChallengeDate } from './formatChallengeDate';
import { OwnEntryCard } from './OwnEntryCard';
import { PastWinners } from './PastWinners';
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

function ChallengeDetails({ challenge }: { challenge: Challenge }): ReactNode {
  const { id, kind, state, winnerPostId } = challenge;
  const { role } = useAccount();
  const entry = useOwnEntry(id);
  const isOpen = state === 'open';

  const listHeader = (
    <View style={styles.listHeader}>
      <Gutter>
        <StatusBanners />
        <ChallengeHero {...challenge} status={<ChallengeStatus challenge={challenge} />} />
        {state === 'closed' && <WinnerCard postId={winnerPostId} />}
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
  return result.data ? (
    <ChallengeDetails key={result.data.id} challenge={result.data} />
  ) : (
    <ChallengeFallback {...result} />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
});
