import { randomUUID } from 'node:crypto';

import { assertSucceeds } from '@firebase/rules-unit-testing';
import { addHours } from 'date-fns/addHours';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { buildPost, seedPost } from './documents';
import { createThrottled, createUser, expectDenied, seedDocument } from './harness';

function createChildWithWindow(startOffsetHours: number, endOffsetHours: number) {
  const now = Date.now();
  return createUser({
    quietWindow: { startsAt: addHours(now, startOffsetHours), endsAt: addHours(now, endOffsetHours) },
  });
}

const UNSCREENED = { state: 'pending', isScreened: false };

const DOCUMENT_BUILDERS = {
  posts: async (authorId) => buildPost(authorId),
  comments: async (authorId) => {
    const content = { postId: await seedPost(), groupId: null, text: 'Great job!' };
    return { authorId, ...content, ...UNSCREENED, createdAt: serverTimestamp() };
  },
  messages: async (authorId) => {
    const groupId = randomUUID();
    await seedDocument(`groups/${groupId}`, { state: 'active' });
    await seedDocument(`groupMembers/${groupId}_${authorId}`, { groupId, userId: authorId });
    const content = { groupId, text: 'Hello', stickerId: null, gifId: null };
    return { authorId, ...content, ...UNSCREENED, sentAt: serverTimestamp() };
  },
};

describe.each(Object.entries(DOCUMENT_BUILDERS))('creating %s', (collectionName, buildDocument) => {
  async function createDocument(child) {
    return createThrottled(child, collectionName, randomUUID(), await buildDocument(child.id));
  }

  test('is denied during quiet hours', async () => {
    await expectDenied(createDocument(await createChildWithWindow(-1, 1)));
  });

  test('is allowed before they start', async () => {
    await assertSucceeds(createDocument(await createChildWithWindow(1, 2)));
  });

  test('is allowed after they end, before the window advances', async () => {
    await assertSucceeds(createDocument(await createChildWithWindow(-2, -1)));
  });
});

test('a child cannot clear their quiet window', async () => {
  const { id, firestore } = await createChildWithWindow(-1, 1);

  await expectDenied(updateDoc(doc(firestore, 'accounts', id), { quietWindow: null }));
});
