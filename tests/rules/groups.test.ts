import { randomUUID } from 'node:crypto';

import { assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createCaller, createUser, expectDenied, listCallersExcept, seedDocument } from './harness';

async function seedGroup(fields = {}) {
  const groupId = randomUUID();
  await seedDocument(`groups/${groupId}`, { state: 'active', ownerId: 'owner', ...fields });
  await seedMembership(groupId, 'owner');
  return groupId;
}

function seedMembership(groupId: string, userId: string) {
  return seedDocument(`groupMembers/${groupId}_${userId}`, { groupId, userId, role: 'member' });
}

function listMembers({ firestore }, groupId: string) {
  return getDocs(query(collection(firestore, 'groupMembers'), where('groupId', '==', groupId)));
}

const GROUP_READERS = ['a child', 'a muted child', 'a moderator'];

test.each(GROUP_READERS)('%s can list active Groups', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await assertSucceeds(getDocs(query(collection(firestore, 'groups'), where('state', '==', 'active'))));
});

test.each(listCallersExcept(...GROUP_READERS))('%s cannot read a Group', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await expectDenied(getDoc(doc(firestore, 'groups', await seedGroup())));
});

test.each(['pending', 'rejected', 'archived', 'removed'])(
  'a child cannot read another’s %s Group',
  async (state) => {
    const { firestore } = await createUser();

    await expectDenied(getDoc(doc(firestore, 'groups', await seedGroup({ state }))));
  },
);

test('an owner can read their pending Group', async () => {
  const { id, firestore } = await createUser();

  await assertSucceeds(getDoc(doc(firestore, 'groups', await seedGroup({ state: 'pending', ownerId: id }))));
});

test('a child cannot create a Group directly', async () => {
  const { id, firestore } = await createUser();

  await expectDenied(setDoc(doc(firestore, 'groups', randomUUID()), { state: 'pending', ownerId: id }));
});

test('an owner cannot change their Group', async () => {
  const { id, firestore } = await createUser();

  await expectDenied(
    updateDoc(doc(firestore, 'groups', await seedGroup({ ownerId: id })), { memberCount: 0 }),
  );
});

test('a member can list the members', async () => {
  const [child, groupId] = await Promise.all([createUser(), seedGroup()]);
  await seedMembership(groupId, child.id);

  expect((await listMembers(child, groupId)).size).toBe(2);
});

test('a non-member cannot list the members', async () => {
  await expectDenied(listMembers(await createUser(), await seedGroup()));
});

test('a non-member cannot read another’s membership', async () => {
  const { firestore } = await createUser();

  await expectDenied(getDoc(doc(firestore, `groupMembers/${await seedGroup()}_owner`)));
});

test('a non-member learns that their own membership does not exist', async () => {
  const { id, firestore } = await createUser();

  expect((await getDoc(doc(firestore, `groupMembers/${await seedGroup()}_${id}`))).exists()).toBe(false);
});

test('a child can list their own memberships', async () => {
  const { id, firestore } = await createUser();

  await assertSucceeds(getDocs(query(collection(firestore, 'groupMembers'), where('userId', '==', id))));
});

test('a child cannot list another’s memberships', async () => {
  const { firestore } = await createUser();

  await expectDenied(getDocs(query(collection(firestore, 'groupMembers'), where('userId', '==', 'owner'))));
});

test('a child cannot write their own membership', async () => {
  const [{ id, firestore }, groupId] = await Promise.all([createUser(), seedGroup()]);

  await expectDenied(setDoc(doc(firestore, `groupMembers/${groupId}_${id}`), { groupId, userId: id }));
});

test('a member cannot delete their membership directly', async () => {
  const [{ id, firestore }, groupId] = await Promise.all([createUser(), seedGroup()]);
  await seedMembership(groupId, id);

  await expectDenied(deleteDoc(doc(firestore, `groupMembers/${groupId}_${id}`)));
});
