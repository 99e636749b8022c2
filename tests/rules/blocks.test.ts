import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { createCaller, createUser, expectDenied, listCallersExcept, MEMBERS, seedDocument } from './harness';

function listBlocks({ id, firestore }, field = 'userId') {
  return getDocs(query(collection(firestore, 'blocks'), where(field, '==', id)));
}

test.each(MEMBERS)('%s lists their blocks', async (callerName) => {
  await assertSucceeds(listBlocks(await createCaller(callerName)));
});

test.each(listCallersExcept(...MEMBERS))('%s cannot list blocks', async (callerName) => {
  await expectDenied(listBlocks(await createCaller(callerName)));
});

test('a child cannot list who blocked them', async () => {
  await expectDenied(listBlocks(await createUser(), 'blockedUserId'));
});

test('a child’s client cannot create a block', async () => {
  const { id, firestore } = await createUser();

  await expectDenied(setDoc(doc(firestore, `blocks/${id}_other`), { userId: id, blockedUserId: 'other' }));
});

test('a blocked child cannot delete the block', async () => {
  const { id, firestore } = await createUser();
  await seedDocument(`blocks/other_${id}`, { userId: 'other', blockedUserId: id });

  await expectDenied(deleteDoc(doc(firestore, `blocks/other_${id}`)));
});

test('a child cannot read a hidden user’s profile', async () => {
  const { firestore } = await createUser({ hiddenUserIds: ['blocker'] });
  await seedDocument('users/blocker', { isCreator: false });

  await expectDenied(getDoc(doc(firestore, 'users/blocker')));
});
