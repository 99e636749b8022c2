import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';

import { PUBLIC_CHALLENGE_STATES } from '@/domain/challenges/challenge';

import { createCaller, expectDenied, listCallersExcept, MEMBERS, seedDocument } from './harness';

const PRIVATE_STATES = ['scheduled', 'pending', 'rejected'];

beforeAll(async () => {
  for (const state of [...PUBLIC_CHALLENGE_STATES, ...PRIVATE_STATES]) {
    await seedDocument(`challenges/${state}`, { state });
  }
});

async function readChallenge(callerName, challengeId) {
  return getDoc(doc((await createCaller(callerName)).firestore, 'challenges', challengeId));
}

test.each(PUBLIC_CHALLENGE_STATES)('a child lists the %s challenges', async (state) => {
  const { firestore } = await createCaller('a child');

  await assertSucceeds(getDocs(query(collection(firestore, 'challenges'), where('state', '==', state))));
});

test.each(PRIVATE_STATES)('a child cannot read a %s challenge', async (state) => {
  await expectDenied(readChallenge('a child', state));
});

test.each(PRIVATE_STATES)('a moderator reads a %s challenge', async (state) => {
  await assertSucceeds(readChallenge('a moderator', state));
});

test.each(listCallersExcept(...MEMBERS, 'a moderator'))('%s cannot read a challenge', async (callerName) => {
  await expectDenied(readChallenge(callerName, 'open'));
});

test('a child learns that a challenge does not exist', async () => {
  expect((await readChallenge('a child', 'withdrawn')).exists()).toBe(false);
});

test('a creator lists their own pending challenge', async () => {
  const { id, firestore } = await createCaller('a creator');
  await seedDocument(`challenges/${id}`, { state: 'pending', authorId: id });

  await assertSucceeds(getDocs(query(collection(firestore, 'challenges'), where('authorId', '==', id))));
});

test('a creator cannot open their own pending challenge', async () => {
  const { id, firestore } = await createCaller('a creator');
  await seedDocument(`challenges/${id}`, { state: 'pending', authorId: id });

  await expectDenied(updateDoc(doc(firestore, 'challenges', id), { state: 'open' }));
});

test.each(['a child', 'a moderator'])('%s cannot write a winner', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await expectDenied(updateDoc(doc(firestore, 'challenges/judging'), { winnerPostId: 'post' }));
});
