import { useEffect, useEffectEvent } from 'react';

import type { CommandResponse } from '@/domain/commands';
import { useAppSelector } from '@/store';
import { useSubmitScoreMutation } from '@/store/gamesApi';

interface ScoreSubmission {
  result: CommandResponse<'submitScore'> | undefined;
  error: unknown;
  sendScore: () => void;
}

/** Sends the score on mount, and again when the connection returns after a failure. */
export function useScoreSubmission(gameId: string, value: number): ScoreSubmission {
  const [submitScore, { data: result, error, isError, isUninitialized }] = useSubmitScoreMutation();
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const sendScore = (): void => void submitScore({ gameId, value });

  const sendUnsentScore = useEffectEvent(() => {
    if (isUninitialized || (isError && isOnline)) sendScore();
  });
  useEffect(() => sendUnsentScore(), [isOnline]);

  return { result, error, sendScore };
}
