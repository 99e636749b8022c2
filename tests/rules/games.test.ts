import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';

import { createCaller, expectDenied, listCallersExcept, MEMBERS, seedDocument } from './harness';

beforeAll(async () => {
  await seedDocument('games/published', { state: 'published', maxScore: 1000 });
  await seedDocument('games/withdrawn', { state: 'withdrawn', maxScore: 1000 });
});

test.each(MEMBERS)('%s lists the published games', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await assertSucceeds(getDocs(query(collection(firestore, 'games'), where('state', '==', 'published'))));
});

test.each(listCallersExcept(...MEMBERS, 'a moderator'))('%s cannot read a game', async (callerName) => {
  await expectDenied(getDoc(doc((await createCaller(callerName)).firestore, 'games/published')));
});

test('a child cannot read a withdrawn game', async () => {
  await expectDenied(getDoc(doc((await createCaller('a child')).firestore, 'games/withdrawn')));
});

test('a moderator reads a withdrawn game', async () => {
  await assertSucceeds(getDoc(doc((await createCaller('a moderator')).firestore, 'games/withdrawn')));
});

test.each(['a child', 'a creator', 'a moderator'])('%s cannot raise a maximum score', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await expectDenied(updateDoc(doc(firestore, 'games/published'), { maxScore: 9000 }));
});
