import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';

import { challenges } from './collections';
import { openDailyChallenge } from './dailyChallenge';

/** Moves an open challenge to `judging` once `now` has reached its `closesAt`. Idempotent. */
export function startJudging(challengeId: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const challenge = await challenges.find(challengeId, transaction);
    if (challenge?.state === 'open' && now >= challenge.closesAt) {
      transaction.update(challenges.doc(challengeId), { state: 'judging' });
    }
  });
}

/** Opens the new day's challenge before it ends the last, so that one is always open. */
export async function advanceChallenges(now: number): Promise<void> {
  await openDailyChallenge(now);
  await forEachDocument(
    challenges.ref.where('state', '==', 'open').where('closesAt', '<=', new Date(now)),
    ({ id }) => startJudging(id, now),
  );
}
