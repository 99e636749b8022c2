import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { buildLike, seedPost } from './documents';
import {
  createCaller,
  createThrottled,
  createUser,
  expectDenied,
  listCallersExcept,
  MEMBERS,
  seedDocument,
} from './harness';

function createLike(user, postId, fields = {}) {
  return createThrottled(user, 'likes', `${postId}_${user.id}`, buildLike(postId, user.id, fields));
}

function listLikes({ firestore }, ...constraints) {
  return getDocs(query(collection(firestore, 'likes'), ...constraints));
}

test.each(MEMBERS)('%s likes a published post', async (callerName) => {
  await assertSucceeds(createLike(await createCaller(callerName), await seedPost()));
});

test.each(listCallersExcept(...MEMBERS))('%s cannot like a post', async (callerName) => {
  await expectDenied(createLike(await createCaller(callerName), await seedPost()));
});

test.each([{ state: 'pending' }, { state: 'removed' }, { groupId: 'club' }])(
  'a child cannot like a post with %j',
  async (fields) => {
    await expectDenied(createLike(await createUser(), await seedPost(fields)));
  },
);

test('a child cannot like a missing post', async () => {
  await expectDenied(createLike(await createUser(), 'missing'));
});

test('a child cannot like a hidden user’s post', async () => {
  const child = await createUser({ hiddenUserIds: ['blocker'] });

  await expectDenied(createLike(child, await seedPost({ authorId: 'blocker' })));
});

test.each([{ note: 'Hello' }, { createdAt: new Date(0) }])('a like with %j is denied', async (fields) => {
  await expectDenied(createLike(await createUser(), await seedPost(), fields));
});

test('a child cannot like in another user’s name', async () => {
  const postId = await seedPost();

  await expectDenied(
    createThrottled(await createUser(), 'likes', `${postId}_other`, buildLike(postId, 'other')),
  );
});

test('a child cannot like a post again under another id', async () => {
  const [child, postId] = await Promise.all([createUser(), seedPost()]);

  await expectDenied(createThrottled(child, 'likes', `second_${child.id}`, buildLike(postId, child.id)));
});

test('a like without a throttle write is denied', async () => {
  const [{ id, firestore }, postId] = await Promise.all([createUser(), seedPost()]);

  await expectDenied(setDoc(doc(firestore, `likes/${postId}_${id}`), buildLike(postId, id)));
});

test('a child reads their likes of a page of posts in one query', async () => {
  const child = await createUser();
  const postIds = Array.from({ length: 30 }, (_, index) => `post${index}`);
  await seedDocument(`likes/post3_${child.id}`, buildLike('post3', child.id));

  const { size } = await listLikes(child, where('userId', '==', child.id), where('postId', 'in', postIds));

  expect(size).toBe(1);
});

test.each([
  ['another user’s likes', where('userId', '==', 'other')],
  ['who liked a post', where('postId', '==', 'post')],
])('a child cannot list %s', async (_description, constraint) => {
  await expectDenied(listLikes(await createUser(), constraint));
});

test('a child deletes their like', async () => {
  const { id, firestore } = await createUser();
  await seedDocument(`likes/post_${id}`, buildLike('post', id));

  await assertSucceeds(deleteDoc(doc(firestore, `likes/post_${id}`)));
});

test('deleting a like that is already gone succeeds', async () => {
  const { id, firestore } = await createUser();

  await assertSucceeds(deleteDoc(doc(firestore, `likes/post_${id}`)));
});

test('a child cannot delete another user’s like', async () => {
  const { firestore } = await createUser();
  await seedDocument('likes/post_other', buildLike('post', 'other'));

  await expectDenied(deleteDoc(doc(firestore, 'likes/post_other')));
});
