import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import type { Challenge } from '@/domain/challenges/challenge';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchAuthorChallenges } from '@/services/challenges';

import { ChallengeRow } from './ChallengeRow';
import { formatChallengeDate } from './formatChallengeDate';
import { useChallengeStatus } from './useChallengeStatus';

function OwnChallengeRow({ challenge, onPress }: { challenge: Challenge; onPress: () => void }): ReactNode {
  const { prompt, pictureId, rejectReason, date } = challenge;
  return (
    <ChallengeRow
      prompt={prompt}
      pictureId={pictureId}
      detail={rejectReason ? REJECT_REASONS[rejectReason].explanation : formatChallengeDate(date)}
      status={useChallengeStatus(challenge)}
      onPress={onPress}
    />
  );
}

/** A creator's challenges. A rejected one goes back into the editor; any other opens. */
export function OwnChallenges({ onEdit }: { onEdit: (challenge: Challenge) => void }): ReactNode {
  const navigation = useNavigation();
  const { data: challenges = [] } = useLiveQuery(watchAuthorChallenges, useAccount().id);
  if (challenges.length === 0) return null;

  const selectChallenge = (challenge: Challenge): void => {
    if (challenge.state === 'rejected') onEdit(challenge);
    else navigation.navigate('Challenge', { challengeId: challenge.id });
  };

  return (
    <View style={styles.list}>
      <AppText role="heading" variant="heading">
        Your challenges
      </AppText>
      {challenges.map((challenge) => (
        <OwnChallengeRow
          key={challenge.id}
          challenge={challenge}
          onPress={() => selectChallenge(challenge)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
