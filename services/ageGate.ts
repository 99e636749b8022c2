import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { defineStoredValue, DEVICE_SCOPE } from './deviceStorage';

const lastChildAnswerTime = defineStoredValue('ageGate', 1, z.number());

export function recordChildAnswer(now: number): Promise<void> {
  return lastChildAnswerTime.write(DEVICE_SCOPE, now);
}

/** True for 24 hours after an under-13 answer, so that going back to give another age skips no consent. */
export async function hasRecentChildAnswer(now: number): Promise<boolean> {
  const answerTime = await lastChildAnswerTime.read(DEVICE_SCOPE).catch(() => null);
  return answerTime !== null && now - answerTime < millisecondsInDay;
}
