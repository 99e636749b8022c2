import { randomUUID } from 'node:crypto';

import { assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { watchComments } from '@/services/comments';

import { seedPost } from './documents';
import {
  createCaller,
  createThrottled,
  createUser,
  expectDenied,
  listCallersExcept,
  MEMBERS,
  seedDocument,
} from './harness';

function buildComment(authorId, postId, fields = {}) {
  return {
    authorId,
    postId,
    groupId: null,
    text: 'Great job!',
    state: 'pending',
    isScreened: false,
    createdAt: serverTimestamp(),
    ...fields,
  };
}

function createComment(user, postId, fields) {
  return createThrottled(user, 'comments', randomUUID(), buildComment(user.id, postId, fields));
}

async function seedComment(postId, fields) {
  const path = `comments/${randomUUID()}`;
  await seedDocument(path, buildComment('other', postId, { state: 'published', ...fields }));
  return path;
}

function listComments({ id, firestore }, postId) {
  let unsubscribe;
  return new Promise((resolve, onError) => {
    unsubscribe = watchComments(
      firestore,
      id,
      postId,
      null,
    )({ onData: ({ items }) => resolve(items), onError });
  }).finally(() => unsubscribe());
}

describe('creating', () => {
  test('a child comments on a published post', async () => {
    await assertSucceeds(createComment(await createUser(), await seedPost(), { text: 'a'.repeat(150) }));
  });

  test.each(listCallersExcept('a child'))('%s cannot comment on a child’s post', async (callerName) => {
    await expectDenied(
      createComment(await createCaller(callerName), await seedPost({ author: { isCreator: false } })),
    );
  });

  test('a child comments on a shared quiz result', async () => {
    const postId = `quiz-${randomUUID()}`;
    await seedDocument(`posts/${postId}`, { authorId: 'author', state: 'published', groupId: null });

    await assertSucceeds(createComment(await createUser(), postId));
  });

  test('a creator comments on a creator’s post', async () => {
    await assertSucceeds(
      createComment(await createCaller('a creator'), await seedPost({ author: { isCreator: true } })),
    );
  });

  test('a child whose posting is off cannot comment', async () => {
    await expectDenied(createComment(await createUser({ toggles: { posting: false } }), await seedPost()));
  });

  test('a child cannot comment on a hidden user’s post', async () => {
    await expectDenied(createComment(await createUser({ hiddenUserIds: ['author'] }), await seedPost()));
  });

  test.each(['pending', 'rejected', 'removed'])('a child cannot comment on a %s post', async (state) => {
    await expectDenied(createComment(await createUser(), await seedPost({ state })));
  });

  test.each([
    { text: 'a'.repeat(151) },
    { text: ' ' },
    { state: 'published' },
    { isScreened: true },
    { authorId: 'other' },
    { groupId: 'club' },
    { mentionedUsers: [] },
    { createdAt: new Date(0) },
  ])('a comment with %j is denied', async (fields) => {
    await expectDenied(createComment(await createUser(), await seedPost(), fields));
  });

  test('a member comments on a Group’s post', async () => {
    const child = await createUser();
    await seedDocument(`groupMembers/club_${child.id}`, {});

    await assertSucceeds(createComment(child, await seedPost({ groupId: 'club' }), { groupId: 'club' }));
  });

  test('a non-member cannot comment on a Group’s post', async () => {
    await expectDenied(
      createComment(await createUser(), await seedPost({ groupId: 'club' }), { groupId: 'club' }),
    );
  });

  test('a comment without a throttle write is denied', async () => {
    const { id, firestore } = await createUser();

    await expectDenied(setDoc(doc(firestore, 'comments', randomUUID()), buildComment(id, await seedPost())));
  });
});

describe('reading', () => {
  test('a child lists published comments and their own unpublished ones', async () => {
    const [child, postId] = await Promise.all([createUser(), seedPost()]);
    await seedComment(postId, { text: 'published' });
    await seedComment(postId, { text: 'another’s pending', state: 'pending' });
    await seedComment(postId, { text: 'own rejected', state: 'rejected', authorId: child.id });

    expect((await listComments(child, postId)).map(({ text }) => text)).toEqual([
      'own rejected',
      'published',
    ]);
  });

  test.each(listCallersExcept(...MEMBERS))('%s cannot read a comment', async (callerName) => {
    const { firestore } = await createCaller(callerName);

    await expectDenied(getDoc(doc(firestore, await seedComment(await seedPost()))));
  });

  test('a child reads a published comment', async () => {
    const { firestore } = await createUser();

    await assertSucceeds(getDoc(doc(firestore, await seedComment(await seedPost()))));
  });

  test.each([
    ['a hidden user’s comment', 'other'],
    ['a comment on a hidden user’s post', 'author'],
  ])('a child cannot read %s', async (_description, hiddenUserId) => {
    const { firestore } = await createUser({ hiddenUserIds: [hiddenUserId] });

    await expectDenied(getDoc(doc(firestore, await seedComment(await seedPost()))));
  });

  test('a child cannot read another’s pending comment', async () => {
    const { firestore } = await createUser();

    await expectDenied(getDoc(doc(firestore, await seedComment(await seedPost(), { state: 'pending' }))));
  });

  test.each([{ state: 'removed' }, { state: 'pending' }, { groupId: 'club' }])(
    'a child cannot list the comments of a post with %j',
    async (fields) => {
      const postId = await seedPost(fields);
      await seedComment(postId);

      await expect(listComments(await createUser(), postId)).rejects.toMatchObject({ code: 'forbidden' });
    },
  );
});

test.each([
  ['publish', (reference) => updateDoc(reference, { state: 'published' })],
  ['delete', deleteDoc],
])('an author cannot %s their comment directly', async (_action, changeComment) => {
  const { id, firestore } = await createUser();
  const path = await seedComment(await seedPost(), { authorId: id, state: 'pending' });

  await expectDenied(changeComment(doc(firestore, path)));
});
