import { randomUUID } from 'node:crypto';

import { accounts, users } from '@/functions/src/accounts/collections';
import { challenges } from '@/functions/src/challenges/collections';
import { enterChallenge } from '@/functions/src/challenges/enterChallenge';
import { media } from '@/functions/src/media/mediaRecords';
import { posts } from '@/functions/src/posts/collections';
import { removePost } from '@/functions/src/posts/removePost';

import { callCommand } from '../support/callServer';
import { createCreator } from '../support/fixtures';
import {
  createBareChild,
  createBareUpload,
  createChallenge,
  createScreenedEntry,
  deleteChallenge,
} from '../support/playFixtures';

import { expectRefusal } from './helpers';

let challengeId;
let child;

beforeEach(async () => {
  [challengeId, child] = await Promise.all([createChallenge(), createBareChild()]);
});

// These entries have no image, so they are kept out of the shared review queue.
afterEach(() => deleteChallenge(challengeId));

function sendEntry(postId, now = Date.now(), account = child) {
  return enterChallenge({ account, now }, { postId, challengeId, caption: 'My hill', tags: [] });
}

async function createEntry() {
  const postId = await createBareUpload(child);
  await sendEntry(postId);
  return postId;
}

function listEntryPosts() {
  return posts.list(posts.ref.where('challengeId', '==', challengeId));
}

test('an entry is a pending Community post', async () => {
  await createEntry();

  expect(await listEntryPosts()).toMatchObject([
    { authorId: child.id, kind: 'challenge_entry', state: 'pending', groupId: null, caption: 'My hill' },
  ]);
});

test('an entry awards the firstChallenge badge', async () => {
  await createEntry();

  expect((await users.get(child.id)).badges).toEqual(['firstChallenge']);
});

test('a pending entry counts as the one entry', async () => {
  await createEntry();

  await expectRefusal(createEntry(), 'alreadyEntered');
});

test('20 simultaneous entries by one child leave one', async () => {
  const postIds = await Promise.all(Array.from({ length: 20 }, () => createBareUpload(child)));

  const results = await Promise.allSettled(postIds.map((postId) => sendEntry(postId)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await listEntryPosts()).toHaveLength(1);
});

test('repeating an entry succeeds, even after the challenge closes', async () => {
  const postId = await createEntry();

  await sendEntry(postId, (await challenges.get(challengeId)).closesAt);

  expect(await listEntryPosts()).toHaveLength(1);
});

test('a child can enter again after a rejection', async () => {
  await createScreenedEntry(challengeId, child.id, { state: 'rejected', rejectReason: 'spam' });

  await createEntry();

  expect((await listEntryPosts()).map(({ state }) => state).sort()).toEqual(['pending', 'rejected']);
});

test('deleting an entry does not allow another', async () => {
  await removePost(await createScreenedEntry(challengeId, child.id));

  await expectRefusal(createEntry(), 'alreadyEntered');
});

test('an entry at closesAt is refused before the job has run', async () => {
  const { closesAt } = await challenges.get(challengeId);

  await expectRefusal(sendEntry(await createBareUpload(child), closesAt), 'challengeClosed');
});

test.each(['scheduled', 'pending', 'judging', 'closed'])('a %s challenge takes no entry', async (state) => {
  await challenges.doc(challengeId).update({ state });

  await expectRefusal(createEntry(), 'challengeClosed');
});

test.each([
  ['muted', { status: 'muted' }],
  ['postingOff', { 'toggles.posting': false }],
])('an entry is refused as %s', async (code, changes) => {
  await accounts.doc(child.id).update(changes);

  await expectRefusal(
    sendEntry(await createBareUpload(child), Date.now(), await accounts.get(child.id)),
    code,
  );
});

test('a blocked creator’s challenge takes no entry', async () => {
  await challenges.doc(challengeId).update({ authorId: 'creator' });
  const account = { ...child, hiddenUserIds: ['creator'] };

  await expectRefusal(sendEntry(await createBareUpload(child), Date.now(), account), 'challengeClosed');
});

test('another child’s upload cannot be entered', async () => {
  await expectRefusal(sendEntry(await createBareUpload(await createBareChild())), 'notFound');
});

test('a selfie cannot be entered', async () => {
  const postId = await createBareUpload(child);
  await media.doc(postId).update({ kind: 'selfie' });

  await expectRefusal(sendEntry(postId), 'notFound');
});

test('a creator cannot enter', async () => {
  const request = { postId: randomUUID(), challengeId, caption: '', tags: [] };

  await expectRefusal(callCommand((await createCreator()).id, 'enterChallenge', request), 'forbidden');
});
