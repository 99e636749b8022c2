import { removeChallengesByAuthor } from '../challenges/creatorChallenges';
import { removeEntriesByUser } from '../challenges/enterChallenge';
import { removeCommentsByAuthor } from '../comments/removeComment';
import { forEachDocument } from '../core/forEachDocument';
import { removeUserRelations } from '../friends/removeUserRelations';
import { removeScoresByUser } from '../games/submitScore';
import { removeUserFromGroups } from '../groups/memberships';
import { removeMessagesByAuthor } from '../messages/removeMessage';
import { removePostsByAuthor } from '../posts/removePost';
import { withdrawQuizzesByAuthor } from '../quizzes/moderateQuiz';

import { syncAuthUser } from './authUsers';
import { accounts, users } from './collections';

/** Each step is idempotent, so an interrupted run starts again from the first. */
const REMOVAL_STEPS: ((userId: string) => Promise<unknown>)[] = [
  syncAuthUser,
  removeChallengesByAuthor,
  removeEntriesByUser,
  removeScoresByUser,
  removePostsByAuthor,
  withdrawQuizzesByAuthor,
  removeCommentsByAuthor,
  removeMessagesByAuthor,
  removeUserFromGroups,
  removeUserRelations,
  (userId) => users.doc(userId).delete(),
];

/** Disables a banned user's sign-in and removes everything that others can see of them. */
export async function removeUserContent(userId: string): Promise<void> {
  for (const runStep of REMOVAL_STEPS) await runStep(userId);
  await accounts.doc(userId).update({ isContentRemovalPending: false });
}

export function resumeContentRemovals(): Promise<void> {
  return forEachDocument(accounts.ref.where('isContentRemovalPending', '==', true), ({ id }) =>
    removeUserContent(id),
  );
}
