import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { createCaller, createUser, expectDenied, seedDocument } from './harness';

async function seedRequest(caller, toUserId = caller.id) {
  const path = `friendships/sender_${toUserId}`;
  await seedDocument(path, { fromUserId: 'sender', toUserId, status: 'requested' });
  return doc(caller.firestore, path);
}

test.each(['fromUserId', 'toUserId'])('a child lists the friendships whose %s is theirs', async (field) => {
  const { id, firestore } = await createUser();

  await assertSucceeds(getDocs(query(collection(firestore, 'friendships'), where(field, '==', id))));
});

test('a child cannot read a friendship of two other users', async () => {
  await expectDenied(getDoc(await seedRequest(await createUser(), 'other')));
});

test.each(['a signed-out client', 'a banned child', 'a child with a stale session'])(
  '%s cannot read a request addressed to them',
  async (callerName) => {
    await expectDenied(getDoc(await seedRequest(await createCaller(callerName))));
  },
);

test('the recipient’s client cannot accept a request', async () => {
  await expectDenied(updateDoc(await seedRequest(await createUser()), { status: 'accepted' }));
});

test('a child cannot create a friendship', async () => {
  const { id, firestore } = await createUser();
  const friendship = { fromUserId: id, toUserId: 'other', status: 'accepted' };

  await expectDenied(setDoc(doc(firestore, `friendships/${id}_other`), friendship));
});
