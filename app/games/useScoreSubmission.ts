import { useEffect, useEffectEvent } from 'react';

import type { CommandResponse } from '@/domain/commands';
import { getErrorCode, isTransientError } from '@/domain/errors';
import { useAppSelector } from '@/store';
import { useSubmitScoreMutation } from '@/store/gamesApi';

export interface ScoreSubmission {
  /** The score of the latest request. */
  value: number | undefined;
  result: CommandResponse<'submitScore'> | undefined;
  error: unknown;
  canRetry: boolean;
  sendScore: (score: number) => void;
}

/** An unsent score is sent again when the connection returns, or in place of a lower one from a later round. */
export function useScoreSubmission(gameId: string): ScoreSubmission {
  const [submitScore, { data: result, error, originalArgs }] = useSubmitScoreMutation();
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const value = originalArgs?.value;
  const canRetry = error !== undefined && isTransientError(getErrorCode(error));
  const unsentScore = canRetry ? value : undefined;

  const sendScore = (score: number): void =>
    void submitScore({ gameId, value: Math.max(score, unsentScore ?? 0) });

  const sendUnsentScore = useEffectEvent(() => {
    if (unsentScore !== undefined) sendScore(unsentScore);
  });
  useEffect(() => {
    if (isOnline) sendUnsentScore();
  }, [isOnline]);

  return { value, result, error, canRetry, sendScore };
}
