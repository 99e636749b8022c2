import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { decidePost, getContext, likePost, makeFriends } from '@/dev/demo/actions';
import { decideCurrentCase } from '@/dev/demo/caseActions';
import { submitEntry } from '@/dev/demo/challengeActions';
import { submitComment, submitReport } from '@/dev/demo/commentActions';
import { submitMessage } from '@/dev/demo/groupActions';
import { playQuiz } from '@/dev/demo/quizActions';
import type { Account } from '@/domain/accounts/schema';
import { accounts } from '@/functions/src/accounts/collections';
import { issueSignInCode } from '@/functions/src/accounts/signInCodes';
import { pickChallengeWinner } from '@/functions/src/challenges/pickChallengeWinner';
import { readPages } from '@/functions/src/core/batches';
import { firestore } from '@/functions/src/core/firebase';
import { blockUser } from '@/functions/src/friends/blockUser';
import { follows } from '@/functions/src/friends/collections';
import { submitScore } from '@/functions/src/games/submitScore';
import { exportChildData } from '@/functions/src/privacy/exportChildData';
import { shareQuizResult } from '@/functions/src/quizzes/attempts';

import { createChild, createModerator, createTextPost, getParentEmail, TINY_ARTWORK } from './fixtures';
import { createTestGroup } from './groupFixtures';
import { extractLink, waitForEmail } from './mailbox';
import { createChallenge, createGame, endChallenge } from './playFixtures';
import { createPublishedQuiz } from './quizFixtures';
import { waitUntil } from './waitUntil';

const BATCH_SIZE = 500;

function writeThrottle(userId: string, collection: string, documentId: string) {
  return accounts
    .doc(userId)
    .collection('throttles')
    .doc(collection)
    .set({ documentId, writtenAt: new Date() });
}

async function createSocialActivity(child: Account, friend: Account) {
  const mention = `@${child.username.toUpperCase()}`;
  await makeFriends(child, friend);
  const postId = await createTextPost(child, { caption: 'Me & my <b>kite</b>' });
  const friendPostId = await createTextPost(friend, { caption: `Walrus waves to ${mention}` });
  await likePost(friend.id, postId);
  await likePost(child.id, friendPostId);
  await submitComment(friend.id, postId, 'Walrus likes it');
  await submitComment(friend.id, friendPostId, `Walrus thanks ${mention}`);
  await submitComment(child.id, friendPostId, 'So bright');
  await writeThrottle(child.id, 'posts', postId);

  const groupId = await createTestGroup(child, [friend]);
  await createTestGroup(friend, [child], { name: 'Walrus club', description: `Made for ${child.username}` });
  await submitMessage(child, groupId, { text: 'Hello kites' });
  const friendMessageId = await submitMessage(friend, groupId, { text: `Walrus greets ${mention}` });
  await submitReport(child.id, { targetType: 'message', targetId: friendMessageId, reason: 'spam' });
  return { friendPostId, groupId };
}

async function createPlayActivity(child: Account, friend: Account, moderator: Account) {
  const [gameId, challengeId, { quizId, creator }] = await Promise.all([
    createGame(),
    createChallenge(),
    createPublishedQuiz(),
  ]);
  await submitScore(await getContext(friend.id), { gameId, value: 10 });
  await submitScore(await getContext(child.id), { gameId, value: 20 });
  await shareQuizResult(await getContext(child.id), { attemptId: await playQuiz(child, quizId, [0, 0, 0]) });
  await follows
    .doc(`${child.id}_${creator.id}`)
    .set({ userId: child.id, creatorId: creator.id, createdAt: new Date() });

  const entryId = await submitEntry(child, challengeId, { artwork: TINY_ARTWORK });
  await decidePost(moderator, entryId, { outcome: 'approved' });
  await endChallenge(challengeId);
  await pickChallengeWinner(await getContext(moderator.id), { challengeId, postId: entryId });
  return { challengeId, entryId };
}

async function createSafetyActivity(child: Account, stranger: Account, moderator: Account) {
  const reportId = await submitReport(stranger.id, {
    targetType: 'user',
    targetId: child.id,
    reason: 'other',
  });
  await writeThrottle(stranger.id, 'reports', reportId);
  await decideCurrentCase(await getContext(moderator.id), {
    caseId: `report_user_${child.id}`,
    decision: { outcome: 'approved' },
  });
  await blockUser(await getContext(stranger.id), { userId: child.id });
  await blockUser(await getContext(child.id), { userId: stranger.id });
  await issueSignInCode(child.id, Date.now());
}

/** Returns a child who used every feature. Each text that `friend` wrote contains "Walrus ". */
export async function createActiveChild() {
  const child = await createChild();
  const friend = await createChild();
  const stranger = await createChild();
  const moderator = await createModerator();
  const socialIds = await createSocialActivity(child, friend);
  const playIds = await createPlayActivity(child, friend, moderator);
  await createSafetyActivity(child, stranger, moderator);
  return {
    child,
    friend,
    stranger,
    moderator,
    parentEmail: await getParentEmail(child),
    ...socialIds,
    ...playIds,
  };
}

/** Writes `count` documents directly, and returns their ids. */
export async function createDocuments(
  collection: string,
  count: number,
  buildFields: (index: number) => object,
) {
  const ids = Array.from({ length: count }, () => randomUUID());
  for (let start = 0; start < count; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [offset, id] of ids.slice(start, start + BATCH_SIZE).entries()) {
      batch.create(firestore.collection(collection).doc(id), buildFields(start + offset));
    }
    await batch.commit();
  }
  return ids;
}

/** Quiz attempts fire no trigger, so many of them are quick to write. */
export function createAttempts({ id: userId }: Account, count: number) {
  const attempt = { userId, quizId: 'quiz', answers: [0], resultKey: null, score: 1, finishedAt: new Date() };
  return createDocuments('quizAttempts', count, () => attempt);
}

function getParentId({ id, parentId }: Account) {
  if (parentId === null) throw new Error(`Account ${id} has no parent.`);
  return parentId;
}

export async function buildConfirmedRequest(child: Account, now = Date.now()) {
  return { childId: child.id, code: await issueSignInCode(getParentId(child), now) };
}

export async function requestExportLink(child: Account, now = Date.now()) {
  await exportChildData(await getContext(getParentId(child), now), await buildConfirmedRequest(child, now));
  return extractLink(await waitForEmail(await getParentEmail(child), /data is ready/));
}

/** Returns the text of each file in a ZIP archive, by path. */
export function readArchive(bytes: Uint8Array) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [path, strFromU8(content)]),
  );
}

export function waitForErasure({ id }: Account) {
  return waitUntil(async () => (await accounts.find(id)) === null, `the erasure of account ${id}`);
}

function formatDocument(snapshot: FirebaseFirestore.QueryDocumentSnapshot) {
  const fields = Object.entries(snapshot.data()).filter(([, value]) => !Buffer.isBuffer(value));
  return `${snapshot.ref.path} ${JSON.stringify(fields)}`.toLowerCase();
}

/** Returns the names of the subcollections under the documents at `paths`. */
export async function listSubcollectionIds(paths: string[]) {
  const subcollections = await Promise.all(paths.map((path) => firestore.doc(path).listCollections()));
  return [...new Set(subcollections.flat().map(({ id }) => id))];
}

/**
 * Returns the path of each document whose path or fields contain one of `values`, in any case. It reads
 * every top-level collection, and each of `subcollectionIds` under any parent.
 */
export async function findDocumentsContaining(values: string[], subcollectionIds: string[] = []) {
  const queries = [
    ...(await firestore.listCollections()),
    ...subcollectionIds.map((id) => firestore.collectionGroup(id)),
  ];
  const paths = [];
  for (const query of queries) {
    for await (const page of readPages(query)) {
      const matches = page.filter((snapshot) => {
        const text = formatDocument(snapshot);
        return values.some((value) => text.includes(value.toLowerCase()));
      });
      paths.push(...matches.map(({ ref }) => ref.path));
    }
  }
  return paths;
}
