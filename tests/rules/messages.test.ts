import { randomUUID } from 'node:crypto';

import { assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { watchMessages } from '@/services/messages';

import {
  createCaller,
  createThrottled,
  createUser,
  expectDenied,
  listCallersExcept,
  seedDocument,
} from './harness';

/** Makes `user` the member of a new Group. */
async function addToGroup(user, state = 'active') {
  const groupId = randomUUID();
  await seedDocument(`groups/${groupId}`, { state });
  await seedDocument(`groupMembers/${groupId}_${user.id}`, { groupId, userId: user.id });
  return { ...user, groupId };
}

async function createMember(fields = {}) {
  return addToGroup(await createUser(fields));
}

function buildMessage({ id, groupId }, fields = {}) {
  const content = { text: 'Hello', stickerId: null, gifId: null };
  return {
    groupId,
    authorId: id,
    ...content,
    state: 'pending',
    isScreened: false,
    sentAt: serverTimestamp(),
    ...fields,
  };
}

function sendMessage(member, fields = {}) {
  return createThrottled(member, 'messages', randomUUID(), buildMessage(member, fields));
}

async function seedMessage(member, fields = {}) {
  const messageId = randomUUID();
  await seedDocument(
    `messages/${messageId}`,
    buildMessage(member, { authorId: 'other', state: 'published', ...fields }),
  );
  return doc(member.firestore, 'messages', messageId);
}

/** Resolves to the first result of the app's own listener. */
function readChat({ firestore, groupId, id }, messageCount = 30) {
  let stopListener;
  return new Promise((resolve, reject) => {
    const liveQuery = watchMessages(firestore, groupId, id, messageCount);
    stopListener = liveQuery({ onData: ({ items }) => resolve(items), onError: reject });
  }).finally(() => stopListener());
}

describe('reading', () => {
  test('a member reads published messages and their own unpublished ones', async () => {
    const member = await createMember();
    await seedMessage(member, { text: 'published' });
    await seedMessage(member, { text: 'pending', state: 'pending' });
    await seedMessage(member, { text: 'own pending', state: 'pending', authorId: member.id });
    await seedMessage(member, { text: 'own removed', state: 'removed', authorId: member.id });

    expect((await readChat(member)).map(({ text }) => text)).toEqual(['own pending', 'published']);
  });

  test('opening a chat reads only the newest messages', async () => {
    const member = await createMember();
    for (const text of ['first', 'second', 'third']) await seedMessage(member, { text });

    expect((await readChat(member, 2)).map(({ text }) => text)).toEqual(['third', 'second']);
  });

  test.each(['pending', 'rejected', 'removed'])(
    'a member cannot read another’s %s message',
    async (state) => {
      await expectDenied(getDoc(await seedMessage(await createMember(), { state })));
    },
  );

  test('a member cannot read a hidden user’s message', async () => {
    await expectDenied(getDoc(await seedMessage(await createMember({ hiddenUserIds: ['other'] }))));
  });

  test('a muted member can read', async () => {
    await assertSucceeds(getDoc(await seedMessage(await createMember({ status: 'muted' }))));
  });

  test.each(listCallersExcept('a child', 'a muted child'))(
    '%s cannot read, even with a membership',
    async (callerName) => {
      await expectDenied(getDoc(await seedMessage(await addToGroup(await createCaller(callerName)))));
    },
  );

  test('a non-member cannot listen to a chat', async () => {
    const { groupId } = await createMember();

    await expect(readChat({ ...(await createUser()), groupId })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a former member cannot read their own message', async () => {
    const child = await createUser();

    await expectDenied(getDoc(await seedMessage({ ...child, groupId: 'left' }, { authorId: child.id })));
  });

  test('a member whose chat is off cannot listen to it', async () => {
    const member = await createMember({ toggles: { chat: false } });

    await expect(readChat(member)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('writing', () => {
  test.each([
    ['a text of 300 characters', { text: 'a'.repeat(300) }],
    ['a sticker', { text: '', stickerId: 'pancakes' }],
    ['a GIF', { text: '', gifId: 'olloWave' }],
  ])('a member can send %s', async (_description, fields) => {
    await assertSucceeds(sendMessage(await createMember(), fields));
  });

  test('a member whose posting is off can send', async () => {
    await assertSucceeds(sendMessage(await createMember({ toggles: { posting: false } })));
  });

  test.each([
    ['a text of 301 characters', { text: 'a'.repeat(301) }],
    ['a blank text', { text: '  ' }],
    ['a text and a sticker', { stickerId: 'pancakes' }],
    ['a sticker and a GIF', { text: '', stickerId: 'pancakes', gifId: 'wow' }],
    ['digits as its stickerId', { text: '', stickerId: '5551234567' }],
    ['state published', { state: 'published' }],
    ['isScreened true', { isScreened: true }],
    ['another authorId', { authorId: 'other' }],
    ['an author copy', { author: { username: 'Moderator' } }],
    ['a past sentAt', { sentAt: new Date(0) }],
  ])('a message with %s is denied', async (_description, fields) => {
    await expectDenied(sendMessage(await createMember(), fields));
  });

  test.each(listCallersExcept('a child'))('%s cannot send, even with a membership', async (callerName) => {
    await expectDenied(sendMessage(await addToGroup(await createCaller(callerName))));
  });

  test('a non-member cannot send', async () => {
    const { groupId } = await createMember();

    await expectDenied(sendMessage({ ...(await createUser()), groupId }));
  });

  test('a member whose chat is off cannot send', async () => {
    await expectDenied(sendMessage(await createMember({ toggles: { chat: false } })));
  });

  test('no one can send to a pending Group', async () => {
    await expectDenied(sendMessage(await addToGroup(await createUser(), 'pending')));
  });

  test('an author cannot change a message', async () => {
    const member = await createMember();

    await expectDenied(updateDoc(await seedMessage(member, { authorId: member.id }), { text: 'Changed' }));
  });

  test('an author cannot delete a message directly', async () => {
    const member = await createMember();

    await expectDenied(deleteDoc(await seedMessage(member, { authorId: member.id })));
  });
});

describe('flooding', () => {
  test('a message is denied before the interval has passed', async () => {
    const member = await createMember();
    // A future time stays inside the interval however slowly the test runs.
    const writtenAt = new Date(Date.now() + 60_000);
    await seedDocument(`accounts/${member.id}/throttles/messages`, { documentId: 'earlier', writtenAt });

    await expectDenied(sendMessage(member));
  });

  test('a message without a throttle write is denied', async () => {
    const member = await createMember();

    await expectDenied(setDoc(doc(member.firestore, 'messages', randomUUID()), buildMessage(member)));
  });
});
