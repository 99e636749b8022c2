import { randomUUID } from 'node:crypto';

import { decidePost, getContext, makeFriends } from '@/dev/demo/actions';
import { submitComment } from '@/dev/demo/commentActions';
import { banUser } from '@/functions/src/accounts/banUser';
import { accounts } from '@/functions/src/accounts/collections';
import { submitScore } from '@/functions/src/games/submitScore';
import { messages } from '@/functions/src/messages/collections';
import { listChildActivity, removeChildFriend, removeChildPost } from '@/functions/src/parents/childActivity';
import { getChildWeek } from '@/functions/src/parents/getChildWeek';
import { posts } from '@/functions/src/posts/collections';
import { quizAttempts } from '@/functions/src/quizzes/collections';

import { createChild, createModerator, createPendingDrawing, createTextPost } from '../support/fixtures';
import { createTestGroup, GROUP_CONTENT } from '../support/groupFixtures';
import { createGame } from '../support/playFixtures';

import { expectRefusal } from './helpers';

let child;
let context;

beforeEach(async () => {
  child = await createChild();
  context = await getContext(child.parentId);
});

function listActivity(section, cursor = null) {
  return listChildActivity(context, { childId: child.id, section, cursor });
}

async function listItems(section) {
  return (await listActivity(section)).items;
}

function storeMessage(authorId, text, sentAt = Date.now()) {
  const content = { groupId: `group-${child.id}`, text, stickerId: null, gifId: null };
  return messages
    .doc(randomUUID())
    .create({ authorId, ...content, state: 'published', isScreened: true, sentAt: new Date(sentAt) });
}

test('a pending drawing is listed with its image', async () => {
  await createPendingDrawing(child);

  expect(await listItems('posts')).toMatchObject([
    { state: 'pending', image: { uri: expect.stringMatching(/^data:image\/webp;base64,UklGR/) } },
  ]);
});

test('a rejected drawing is listed with its reason', async () => {
  const decision = { outcome: 'rejected', reason: 'unkind' };
  await decidePost(await createModerator(), await createPendingDrawing(child), decision);

  expect(await listItems('posts')).toMatchObject([{ state: 'rejected', rejectLabel: 'Unkind' }]);
});

test('comments are listed', async () => {
  await submitComment(child.id, await createTextPost(child), 'Great job!');

  expect(await listItems('comments')).toMatchObject([{ text: 'Great job!' }]);
});

test('messages leave out other children’s words', async () => {
  await Promise.all([storeMessage(child.id, 'Hello'), storeMessage((await createChild()).id, 'Hi there')]);

  expect(await listItems('messages')).toMatchObject([{ text: 'Hello' }]);
});

test('paging returns each message once, also when their times are equal', async () => {
  const sentAt = Date.now();
  await Promise.all(Array.from({ length: 14 }, (_, index) => storeMessage(child.id, `Hi ${index}`, sentAt)));

  const firstPage = await listActivity('messages');
  const secondPage = await listActivity('messages', firstPage.nextCursor);

  expect(new Set([...firstPage.items, ...secondPage.items].map(({ text }) => text)).size).toBe(14);
  expect(secondPage.nextCursor).toBeNull();
});

test('Groups are listed', async () => {
  await createTestGroup(child);

  expect(await listItems('groups')).toMatchObject([{ title: GROUP_CONTENT.name }]);
});

test('an attempt is listed after its quiz is gone', async () => {
  const attempt = { quizId: 'gone', answers: [], resultKey: null, score: 0, finishedAt: new Date() };
  await quizAttempts.doc(randomUUID()).create({ userId: child.id, ...attempt });

  expect(await listItems('quizzes')).toMatchObject([{ title: 'A quiz that is no longer here' }]);
});

test('best scores are listed', async () => {
  const gameId = await createGame();
  await submitScore(await getContext(child.id), { gameId, value: 7 });

  expect(await listItems('scores')).toMatchObject([{ text: 'Best score: 7' }]);
});

test('a sanction is listed without its moderator', async () => {
  const moderator = await createModerator();
  await banUser(await getContext(moderator.id), { userId: child.id, reason: 'Bullying' });

  const items = await listItems('sanctions');

  expect(items).toMatchObject([{ title: 'Account closed', text: 'Bullying' }]);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`${moderator.id}|${moderator.username}`));
});

test('a parent removes their child’s post', async () => {
  const postId = await createTextPost(child);

  await removeChildPost(context, { childId: child.id, postId });

  expect(await posts.get(postId)).toMatchObject({ state: 'removed', caption: '' });
});

test('a parent cannot remove another child’s post under their own child’s id', async () => {
  const postId = await createTextPost(await createChild());

  await expectRefusal(removeChildPost(context, { childId: child.id, postId }), 'notFound');
});

test('removing a friend ends the friendship on both sides', async () => {
  const friend = await createChild();
  await makeFriends(child, friend);
  expect(await listItems('friends')).toMatchObject([{ title: friend.username }]);

  await removeChildFriend(context, { childId: child.id, friendId: friend.id });

  expect(await listItems('friends')).toEqual([]);
  expect((await accounts.get(friend.id)).friendIds).toEqual([]);
});

test('the week counts by calendar day in the family’s time zone', async () => {
  const sentTimes = ['2100-01-04T23:59-08:00', '2100-01-05T00:00-08:00', '2100-01-10T23:00-08:00'];
  await Promise.all(sentTimes.map((time) => storeMessage(child.id, 'Hello', Date.parse(time))));

  const week = await getChildWeek(
    { ...context, now: Date.parse('2100-01-11T09:00-08:00') },
    { childId: child.id, timeZone: 'America/Los_Angeles' },
  );

  expect(week.days.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 1, 0]);
  expect(week.days.at(-1).weekday).toBe('Monday');
});
