import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useAccount } from '@/context/AccountContext';
import type { Challenge } from '@/domain/challenges/challenge';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchAuthorChallenges } from '@/services/challenges';

import { ChallengeStatus } from './ChallengeHero';
import { ChallengeRow } from './ChallengeRow';
import { formatChallengeDate } from './formatChallengeDate';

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
    <>
      <AppText role="heading" variant="heading">
        Your challenges
      </AppText>
      {challenges.map((challenge) => (
        <ChallengeRow
          key={challenge.id}
          prompt={challenge.prompt}
          pictureId={challenge.pictureId}
          detail={
            challenge.rejectReason
              ? REJECT_REASONS[challenge.rejectReason].explanation
              : formatChallengeDate(challenge.date)
          }
          status={<ChallengeStatus challenge={challenge} />}
          onPress={() => selectChallenge(challenge)}
        />
      ))}
    </>
  );
}
