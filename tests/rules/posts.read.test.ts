import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, limit, orderBy, query, where } from 'firebase/firestore';

import { seedPost } from './documents';
import { createCaller, createUser, expectDenied, listCallersExcept, MEMBERS, seedDocument } from './harness';

const IS_PUBLISHED = where('state', '==', 'published');
const IS_IN_COMMUNITY = where('groupId', '==', null);
const FOR_YOU_CONSTRAINTS = [IS_PUBLISHED, IS_IN_COMMUNITY, orderBy('publishedAt', 'desc'), limit(20)];

function getPost({ firestore }, postId) {
  return getDoc(doc(firestore, 'posts', postId));
}

function listPosts({ firestore }, ...constraints) {
  return getDocs(query(collection(firestore, 'posts'), ...constraints));
}

test.each(MEMBERS)('%s runs the For You query', async (callerName) => {
  const postId = await seedPost();

  const { docs } = await listPosts(await createCaller(callerName), ...FOR_YOU_CONSTRAINTS);

  expect(docs[0].id).toBe(postId);
});

test.each(listCallersExcept(...MEMBERS, 'a moderator'))(
  '%s cannot run the For You query',
  async (callerName) => {
    await expectDenied(listPosts(await createCaller(callerName), ...FOR_YOU_CONSTRAINTS));
  },
);

test('a child reads a published post while posting is off', async () => {
  await assertSucceeds(getPost(await createUser({ toggles: { posting: false } }), await seedPost()));
});

test.each(['pending', 'rejected', 'removed'])('a stranger cannot read a %s post', async (state) => {
  await expectDenied(getPost(await createUser(), await seedPost({ state })));
});

test.each(listCallersExcept('a moderator'))(
  '%s cannot read another user’s pending post',
  async (callerName) => {
    await expectDenied(getPost(await createCaller(callerName), await seedPost({ state: 'pending' })));
  },
);

test('a moderator reads a pending post', async () => {
  await assertSucceeds(getPost(await createCaller('a moderator'), await seedPost({ state: 'pending' })));
});

test('an author lists their own pending and rejected posts', async () => {
  const author = await createUser();
  await seedPost({ authorId: author.id, state: 'pending' });
  await seedPost({ authorId: author.id, state: 'rejected' });

  const { size } = await listPosts(author, where('authorId', '==', author.id), orderBy('createdAt', 'desc'));

  expect(size).toBe(2);
});

test('a banned author cannot read their own post', async () => {
  const author = await createUser({ status: 'banned' });

  await expectDenied(getPost(author, await seedPost({ authorId: author.id })));
});

test('a child lists another author’s published Community posts', async () => {
  await assertSucceeds(
    listPosts(await createUser(), where('authorId', '==', 'author'), ...FOR_YOU_CONSTRAINTS),
  );
});

test.each([
  ['every state', [IS_IN_COMMUNITY]],
  ['every Group', [IS_PUBLISHED]],
  ['all of another author’s posts', [where('authorId', '==', 'author')]],
])('a child cannot run a query over %s', async (_description, constraints) => {
  await expectDenied(listPosts(await createUser(), ...constraints));
});

test('a Group’s member lists its published posts', async () => {
  const child = await createUser();
  await seedDocument(`groupMembers/club_${child.id}`, {});

  await assertSucceeds(listPosts(child, IS_PUBLISHED, where('groupId', '==', 'club')));
});

test('a child cannot read a hidden user’s post', async () => {
  await expectDenied(getPost(await createUser({ hiddenUserIds: ['author'] }), await seedPost()));
});

test('a child with a hidden user still runs the For You query', async () => {
  await assertSucceeds(listPosts(await createUser({ hiddenUserIds: ['author'] }), ...FOR_YOU_CONSTRAINTS));
});

test('a child outside a Group cannot read its post', async () => {
  await expectDenied(getPost(await createUser(), await seedPost({ groupId: 'club' })));
});
