import { useAccount } from '@/context/AccountContext';
import type { CommandResponse } from '@/domain/commands';
import { useGetLeaderboardQuery } from '@/store/gamesApi';
import { useFinishGameMutation } from '@/store/resultsApi';

export type ScoreSubmissionState =
  | { status: 'sending' | 'queued' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'sent' } & CommandResponse<'submitScore'>);

/** Returns the function that submits a round's score, and what has become of the latest one. */
export function useScoreSubmission(
  gameId: string,
): [submitScore: (score: number) => void, ScoreSubmissionState] {
  const { id: userId } = useAccount();
  const [finishGame, { data: delivery, error, originalArgs }] = useFinishGameMutation();
  const score = originalArgs?.value ?? 0;
  const isQueued = delivery === null;
  // A queued score is sent in the background, which reloads the leaderboard.
  const { currentData: leaderboard } = useGetLeaderboardQuery({ gameId }, { skip: !isQueued });

  function getSubmissionState(): ScoreSubmissionState {
    if (error) return { status: 'failed', error };
    if (delivery) {
      const { response, sentResult } = delivery;
      return { status: 'sent', ...response, isNewBest: response.isNewBest && sentResult.value === score };
    }
    if (leaderboard?.some((row) => row.userId === userId && row.value >= score)) {
      return { status: 'sent', leaderboard, isNewBest: false, passedUserIds: [] };
    }
    return { status: isQueued ? 'queued' : 'sending' };
  }

  return [(value) => void finishGame({ gameId, value }), getSubmissionState()];
}
