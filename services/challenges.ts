import {
  collection,
  doc,
  type Firestore,
  limit,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import { type Challenge, challengeSchema, MAX_PENDING_ENTRY_COUNT } from '@/domain/challenges/challenge';
import { getErrorCode } from '@/domain/errors';
import { type Post, postSchema } from '@/domain/posts/schema';

import {
  type Cursor,
  fetchDocument,
  fetchDocuments,
  fetchPage,
  type LiveQuery,
  type Page,
  watchDocument,
  watchDocuments,
} from './firebase/reads';

const MAX_LISTED_CHALLENGES = 30;
const PAST_CHALLENGE_COUNT = 10;
const ENTRY_PAGE_SIZE = 20;

/** A closed challenge with its winning post. */
export type WonChallenge = Challenge & { post: Post };

function buildChallengeQuery(firestore: Firestore, ...constraints: QueryConstraint[]): Query {
  return query(collection(firestore, 'challenges'), ...constraints);
}

function buildEntryQuery(firestore: Firestore, challengeId: string, constraint: QueryConstraint): Query {
  return query(collection(firestore, 'posts'), where('challengeId', '==', challengeId), constraint);
}

/** The challenge that closes soonest comes first. */
export function watchOpenChallenges(firestore: Firestore, kind: Challenge['kind']): LiveQuery<Challenge[]> {
  return watchDocuments(
    challengeSchema,
    buildChallengeQuery(
      firestore,
      where('kind', '==', kind),
      where('state', '==', 'open'),
      orderBy('closesAt'),
      limit(MAX_LISTED_CHALLENGES),
    ),
  );
}

/** Without `challengeId`, follows the open Daily Challenge, so that no device clock chooses the day. */
export function watchChallenge(firestore: Firestore, challengeId?: string): LiveQuery<Challenge | null> {
  if (challengeId) return watchDocument(challengeSchema, doc(firestore, 'challenges', challengeId));
  const watchDailyChallenges = watchOpenChallenges(firestore, 'daily');
  return ({ onData, onError }) =>
    watchDailyChallenges({ onData: ([challenge = null]) => onData(challenge), onError });
}

export function watchAuthorChallenges(firestore: Firestore, authorId: string): LiveQuery<Challenge[]> {
  return watchDocuments(
    challengeSchema,
    buildChallengeQuery(
      firestore,
      where('authorId', '==', authorId),
      orderBy('opensAt', 'desc'),
      limit(MAX_LISTED_CHALLENGES),
    ),
  );
}

/** For moderators. The challenge that has waited longest comes first. */
export function watchJudgingChallenges(firestore: Firestore): LiveQuery<Challenge[]> {
  return watchDocuments(
    challengeSchema,
    buildChallengeQuery(firestore, where('state', '==', 'judging'), orderBy('closesAt')),
  );
}

export function watchOwnEntries(
  firestore: Firestore,
  challengeId: string,
  userId: string,
): LiveQuery<Post[]> {
  return watchDocuments(postSchema, buildEntryQuery(firestore, challengeId, where('authorId', '==', userId)));
}

/** For moderators. Holds at most `MAX_PENDING_ENTRY_COUNT` entries. */
export function watchPendingEntries(firestore: Firestore, challengeId: string): LiveQuery<Post[]> {
  return watchDocuments(
    postSchema,
    query(
      buildEntryQuery(firestore, challengeId, where('state', '==', 'pending')),
      limit(MAX_PENDING_ENTRY_COUNT),
    ),
  );
}

/** For moderators, who have no likes for a member's feed to attach. */
export function fetchApprovedEntryPage(
  firestore: Firestore,
  challengeId: string,
  cursor: Cursor | null,
): Promise<Page<Post>> {
  return fetchPage(postSchema, buildEntryQuery(firestore, challengeId, where('state', '==', 'published')), {
    orderField: 'publishedAt',
    cursor,
    pageSize: ENTRY_PAGE_SIZE,
  });
}

/** Reads the live post, so a winner disappears when it is deleted or its author is banned. */
export async function fetchWinningPost(firestore: Firestore, postId: string | null): Promise<Post | null> {
  if (postId === null) return null;
  try {
    const post = await fetchDocument(postSchema, doc(firestore, 'posts', postId));
    return post.state === 'published' ? post : null;
  } catch (error) {
    if (getErrorCode(error) === 'notFound') return null;
    throw error;
  }
}

/** The winners of the latest Daily Challenges, newest first. */
export async function fetchPastWinners(firestore: Firestore): Promise<WonChallenge[]> {
  const challenges = await fetchDocuments(
    challengeSchema,
    buildChallengeQuery(
      firestore,
      where('kind', '==', 'daily'),
      where('state', '==', 'closed'),
      orderBy('closesAt', 'desc'),
      limit(PAST_CHALLENGE_COUNT),
    ),
  );
  const winners = await Promise.all(
    challenges.map(async (challenge) => {
      const post = await fetchWinningPost(firestore, challenge.winnerPostId);
      return post ? [{ ...challenge, post }] : [];
    }),
  );
  return winners.flat();
}
