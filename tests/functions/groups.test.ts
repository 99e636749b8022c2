import { randomUUID } from 'node:crypto';

import { getContext } from '@/dev/demo/actions';
import { accounts, users } from '@/functions/src/accounts/collections';
import { groupMembers, groups } from '@/functions/src/groups/collections';
import { createGroup } from '@/functions/src/groups/createGroup';
import { joinGroup, leaveGroup } from '@/functions/src/groups/memberships';

import { callCommand } from '../support/callServer';
import { createChild, createCreator } from '../support/fixtures';
import { createChildren, createOwnedGroups, createTestGroup, GROUP_CONTENT } from '../support/groupFixtures';

import { expectRefusal } from './helpers';

function buildRequest(fields = {}) {
  return { groupId: randomUUID(), ...GROUP_CONTENT, ...fields };
}

function listOwnedGroups(ownerId: string) {
  return groups.list(groups.ref.where('ownerId', '==', ownerId));
}

function listMemberships(groupId: string) {
  return groupMembers.list(groupMembers.ref.where('groupId', '==', groupId).orderBy('joinedAt'));
}

describe('createGroup', () => {
  test('clean text makes an active Group with its owner as the one member', async () => {
    const child = await createChild();
    const request = buildRequest({ name: '  Kite \n Flyers ' });

    await callCommand(child.id, 'createGroup', request);

    expect(await groups.get(request.groupId)).toMatchObject({
      name: 'Kite Flyers',
      state: 'active',
      ownerId: child.id,
      memberCount: 1,
    });
    expect(await listMemberships(request.groupId)).toMatchObject([{ userId: child.id, role: 'owner' }]);
  });

  test('the first Group earns a badge', async () => {
    const child = await createChild();

    await createTestGroup(child);

    expect((await users.get(child.id)).badges).toEqual(['firstGroup']);
  });

  test('a repeated request makes one Group', async () => {
    const context = await getContext((await createChild()).id);
    const request = buildRequest();

    await createGroup(context, request);
    await createGroup(context, request);

    expect(await listOwnedGroups(context.account.id)).toHaveLength(1);
  });

  test('the id of another child’s Group is refused', async () => {
    const [owner, other] = await createChildren(2);
    const groupId = await createTestGroup(owner);

    await expectRefusal(createGroup(await getContext(other.id), buildRequest({ groupId })), 'invalidRequest');
  });

  test.each(['name', 'topic', 'description'])('a phone number in the %s is refused', async (field) => {
    await expectRefusal(
      createTestGroup(await createChild(), [], { [field]: 'call 555 123 4567' }),
      'textBlocked',
    );
  });

  test('a phone number split over the fields is refused', async () => {
    await expectRefusal(
      createTestGroup(await createChild(), [], { name: 'Club 555', topic: '123', description: '4567' }),
      'textBlocked',
    );
  });

  test.each([{ name: 'a'.repeat(41) }, { description: ' ' }, { iconId: 'unknown' }])(
    '%j is refused',
    async (fields) => {
      await expectRefusal(
        callCommand((await createChild()).id, 'createGroup', buildRequest(fields)),
        'invalidRequest',
      );
    },
  );

  test('a child whose posting is off is refused', async () => {
    await expectRefusal(createTestGroup(await createChild({ toggles: { posting: false } })), 'postingOff');
  });

  test('a sixth Group is refused', async () => {
    const child = await createChild();
    await createOwnedGroups(child, 5);

    await expectRefusal(callCommand(child.id, 'createGroup', buildRequest()), 'groupLimit');
  });

  test('simultaneous creates never pass 5 Groups', async () => {
    const child = await createChild();
    await createOwnedGroups(child, 4);

    await Promise.allSettled([1, 2, 3].map(() => createTestGroup(child)));

    expect(await listOwnedGroups(child.id)).toHaveLength(5);
  });
});

describe('joinGroup', () => {
  test('joining twice counts once', async () => {
    const [owner, child] = await createChildren(2);
    const groupId = await createTestGroup(owner, [child]);

    await callCommand(child.id, 'joinGroup', { groupId });

    expect((await groups.get(groupId)).memberCount).toBe(2);
  });

  test('a creator cannot join', async () => {
    const groupId = await createTestGroup(await createChild());

    await expectRefusal(callCommand((await createCreator()).id, 'joinGroup', { groupId }), 'forbidden');
  });

  test('the Group of a blocked owner cannot be joined', async () => {
    const owner = await createChild();

    await expectRefusal(
      createTestGroup(owner, [await createChild({ hiddenUserIds: [owner.id] })]),
      'notFound',
    );
  });

  test('a pending Group cannot be joined', async () => {
    const [owner, child] = await createChildren(2);

    await expectRefusal(createTestGroup(owner, [child], { description: 'where do you live?' }), 'notFound');
  });

  test('the 501st member is refused', async () => {
    const [owner, child] = await createChildren(2);
    const groupId = await createTestGroup(owner);
    await groups.doc(groupId).update({ memberCount: 500 });

    await expectRefusal(joinGroup(await getContext(child.id), { groupId }), 'groupFull');
  });

  test('simultaneous joins never pass 500 members', async () => {
    const [owner, ...children] = await createChildren(4);
    const groupId = await createTestGroup(owner);
    await groups.doc(groupId).update({ memberCount: 499 });

    await Promise.allSettled(children.map((account) => joinGroup({ account, now: Date.now() }, { groupId })));

    expect((await groups.get(groupId)).memberCount).toBe(500);
    expect(await listMemberships(groupId)).toHaveLength(2);
  });
});

describe('leaveGroup', () => {
  test('leaving twice counts once', async () => {
    const [owner, child] = await createChildren(2);
    const groupId = await createTestGroup(owner, [child]);

    await callCommand(child.id, 'leaveGroup', { groupId });
    await callCommand(child.id, 'leaveGroup', { groupId });

    expect(await groups.get(groupId)).toMatchObject({ ownerId: owner.id, memberCount: 1 });
  });

  test('ownership passes to the longest-standing member', async () => {
    const [owner, first, second] = await createChildren(3);
    const groupId = await createTestGroup(owner, [first, second]);

    await leaveGroup(await getContext(owner.id), { groupId });

    expect(await groups.get(groupId)).toMatchObject({ state: 'active', ownerId: first.id, memberCount: 2 });
    expect((await listMemberships(groupId)).map(({ role }) => role)).toEqual(['owner', 'member']);
  });

  test.each([
    ['owns 5 Groups', (child) => createOwnedGroups(child, 5)],
    ['is banned', (child) => accounts.doc(child.id).update({ status: 'banned' })],
  ])('ownership skips a member who %s', async (_description, disqualifyMember) => {
    const [owner, first, second] = await createChildren(3);
    const groupId = await createTestGroup(owner, [first, second]);
    await disqualifyMember(first);

    await leaveGroup(await getContext(owner.id), { groupId });

    expect((await groups.get(groupId)).ownerId).toBe(second.id);
  });

  test('a Group that no member can own is archived, and its memberships end', async () => {
    const [owner, child] = await createChildren(2);
    const groupId = await createTestGroup(owner, [child]);
    await createOwnedGroups(child, 5);

    await leaveGroup(await getContext(owner.id), { groupId });

    expect((await groups.get(groupId)).state).toBe('archived');
    expect(await listMemberships(groupId)).toEqual([]);
  });

  test('an empty Group is archived', async () => {
    const owner = await createChild();
    const groupId = await createTestGroup(owner);

    await leaveGroup(await getContext(owner.id), { groupId });

    expect(await groups.get(groupId)).toMatchObject({ state: 'archived', ownerId: null, memberCount: 0 });
  });

  test('simultaneous handovers never give a member a sixth Group', async () => {
    const [child, ...owners] = await createChildren(3);
    await createOwnedGroups(child, 4);
    const groupIds = [await createTestGroup(owners[0], [child]), await createTestGroup(owners[1], [child])];

    await Promise.all(
      owners.map((account, index) => leaveGroup({ account, now: Date.now() }, { groupId: groupIds[index] })),
    );

    expect(await listOwnedGroups(child.id)).toHaveLength(5);
  });
});
