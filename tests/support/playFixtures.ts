import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { avatarIdSchema } from '@/domain/accounts/avatars';
import { buildAccount } from '@/functions/src/accounts/accountRecords';
import { accounts, users } from '@/functions/src/accounts/collections';
import { challengeEntries, challenges } from '@/functions/src/challenges/collections';
import { firestore } from '@/functions/src/core/firebase';
import { games } from '@/functions/src/games/collections';
import { media } from '@/functions/src/media/mediaRecords';
import { getCaseId, moderationCases } from '@/functions/src/moderation/cases';
import { posts } from '@/functions/src/posts/collections';

import { buildSampleGame } from './playSamples';

/** Returns the id of a Bubble Pop of its own, whose maximum score is 1000. */
export async function createGame(fields = {}) {
  const { id, ...game } = buildSampleGame({ id: randomUUID(), ...fields });
  await games.doc(id).set(game);
  return id;
}

/** Returns the id of an open challenge. It closes after today's, so it never takes that one's place on Home. */
export async function createChallenge(fields = {}) {
  const id = randomUUID();
  await challenges.doc(id).set({
    kind: 'daily',
    state: 'open',
    prompt: 'Draw a hill',
    pictureId: 'palette',
    date: '2020-01-01',
    opensAt: new Date(),
    closesAt: new Date(Date.now() + 30 * millisecondsInDay),
    ...fields,
  });
  return id;
}

/** Ends a challenge long ago, so that its winner sorts after the demo's past winners. */
export function endChallenge(challengeId: string) {
  return challenges.doc(challengeId).update({ state: 'judging', closesAt: new Date('2020-01-02') });
}

/** Writes a child's account and profile directly, for tests that need many children and no sign-in. */
export async function createBareChild({ username = 'BareKoala10', avatarId = 'koala', ...fields } = {}) {
  const id = randomUUID();
  const profile = { username, avatarId: avatarIdSchema.parse(avatarId) };
  const toggles = { chat: true, posting: true, filters: true };
  await firestore
    .batch()
    .set(accounts.doc(id), buildAccount({ role: 'child', ...profile, toggles, ...fields }, Date.now()))
    .set(users.doc(id), { ...profile, isCreator: false, badges: [], postCount: 0 })
    .commit();
  return accounts.get(id);
}

/**
 * Writes an entry that is already screened, so that its trigger writes nothing, and returns its post's id.
 * It has no `publishedAt`, which keeps it out of the shared feeds.
 */
export async function createScreenedEntry(challengeId: string, userId: string, fields = {}) {
  const postId = randomUUID();
  await firestore
    .batch()
    .set(posts.doc(postId), {
      authorId: userId,
      kind: 'challenge_entry',
      challengeId,
      caption: '',
      tags: [],
      groupId: null,
      textStyle: null,
      state: 'pending',
      isScreened: true,
      createdAt: new Date(),
      ...fields,
    })
    .set(challengeEntries.doc(`${challengeId}_${userId}`), { challengeId, userId, postId, isNotified: false })
    .commit();
  return postId;
}

/** Deletes a challenge, its posts and their cases. A transaction would contend with the post trigger's. */
export async function deleteChallenge(challengeId: string) {
  await challenges.doc(challengeId).delete();
  for (const { id } of await posts.list(posts.ref.where('challengeId', '==', challengeId))) {
    // In this order, the trigger cannot open a case after its deletion.
    await posts.doc(id).delete();
    await moderationCases.doc(getCaseId('post', id)).delete();
  }
}

/** Writes only the entry records of `entrantCount` users, which is all that notifying them reads. */
export async function createBareEntries(challengeId: string, entrantCount: number) {
  const batch = firestore.batch();
  for (let index = 0; index < entrantCount; index++) {
    const userId = randomUUID();
    const entry = { challengeId, userId, postId: randomUUID(), isNotified: false };
    batch.set(challengeEntries.doc(`${challengeId}_${userId}`), entry);
  }
  await batch.commit();
}

/** Writes an upload's record without rendering an image, and returns the id for its post. */
export async function createBareUpload(owner: { id: string }) {
  const postId = randomUUID();
  await media.doc(postId).set({
    ownerId: owner.id,
    kind: 'art',
    gifs: [],
    hasPhoto: false,
    hasQrCode: false,
    expiresAt: new Date(Date.now() + millisecondsInDay),
  });
  return postId;
}
