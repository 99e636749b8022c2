import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { accounts, users } from '@/functions/src/accounts/collections';
import { games } from '@/functions/src/games/collections';
import { getLeaderboard } from '@/functions/src/games/leaderboard';
import { submitScore } from '@/functions/src/games/submitScore';

import { callCommand } from '../support/callServer';
import { createChild } from '../support/fixtures';
import { createBareChild, createGame } from '../support/playFixtures';

import { expectRefusal, listNotifications } from './helpers';

let gameId;

beforeEach(async () => {
  gameId = await createGame();
});

afterEach(() => games.doc(gameId).delete());

async function createFriends() {
  const friend = await createBareChild();
  const child = await createBareChild({ friendIds: [friend.id] });
  await accounts.doc(friend.id).update({ friendIds: [child.id] });
  return { child, friend: await accounts.get(friend.id) };
}

function sendScore(account, value, now = Date.now()) {
  return submitScore({ account, now }, { gameId, value });
}

function listRankedIds({ leaderboard }) {
  return leaderboard.map(({ userId }) => userId);
}

describe('the callable', () => {
  let child;

  beforeAll(async () => {
    child = await createChild();
  });

  test.each([-10, 12.5, 1001, '150'])('refuses the score %p', async (value) => {
    await expectRefusal(callCommand(child.id, 'submitScore', { gameId, value }), 'scoreInvalid');
  });

  test('accepts the maximum score and returns the leaderboard', async () => {
    const result = await callCommand(child.id, 'submitScore', { gameId, value: 1000 });

    expect(result).toEqual({
      isNewBest: true,
      passedUserIds: [],
      leaderboard: [
        { userId: child.id, username: child.username, avatarId: 'koala', isCreator: false, value: 1000 },
      ],
    });
  });
});

test('a withdrawn game takes no score', async () => {
  await games.doc(gameId).update({ state: 'withdrawn' });

  await expectRefusal(sendScore(await createBareChild(), 10), 'notFound');
});

test('an unknown game takes no score', async () => {
  const context = { account: await createBareChild(), now: Date.now() };

  await expectRefusal(submitScore(context, { gameId: randomUUID(), value: 10 }), 'notFound');
});

test('a lower score leaves the best in place', async () => {
  const child = await createBareChild();
  await sendScore(child, 150);

  expect(await sendScore(child, 90)).toMatchObject({ isNewBest: false, leaderboard: [{ value: 150 }] });
});

test('the first score awards the firstGame badge', async () => {
  const child = await createBareChild();

  await sendScore(child, 0);

  expect((await users.get(child.id)).badges).toEqual(['firstGame']);
});

test('the earlier of two equal scores stays first, even when it is repeated later', async () => {
  const { child, friend } = await createFriends();
  await sendScore(friend, 120, 1000);
  await sendScore(child, 120, 2000);

  expect(listRankedIds(await sendScore(friend, 120, 3000))).toEqual([friend.id, child.id]);
});

test('the leaderboard omits a child who is not a friend', async () => {
  const [child, stranger] = await Promise.all([createBareChild(), createBareChild()]);
  await sendScore(stranger, 500);

  expect(await getLeaderboard({ account: child, now: Date.now() }, { gameId })).toEqual([]);
});

test('the leaderboard includes the last of 200 friends', async () => {
  const friend = await createBareChild();
  const child = await createBareChild({
    friendIds: [...Array.from({ length: 199 }, () => randomUUID()), friend.id],
  });
  await sendScore(friend, 120);

  expect(listRankedIds(await sendScore(child, 90))).toEqual([friend.id, child.id]);
});

test('a passed friend is told who passed them and in which game', async () => {
  const { child, friend } = await createFriends();
  await sendScore(friend, 120);

  await sendScore(child, 150);

  expect(await listNotifications(friend.id, 'scorePassed')).toMatchObject([
    { actorId: child.id, refId: gameId, subject: 'Test Pop' },
  ]);
});

test('a friend who is already behind is not told again', async () => {
  const { child, friend } = await createFriends();
  await sendScore(friend, 120, 1000);
  await sendScore(child, 150, 2000);

  await sendScore(child, 200, 3 * millisecondsInDay);

  expect(await listNotifications(friend.id, 'scorePassed')).toMatchObject([{ createdAt: 2000 }]);
});

test.each([
  ['within a day keeps the first notification', 4000, 2000],
  ['a day later notifies again', 86_402_000, 86_402_000],
])('passing a friend again %s', async (_, secondPassTime, expectedTime) => {
  const { child, friend } = await createFriends();
  await sendScore(friend, 120, 1000);
  await sendScore(child, 150, 2000);
  await sendScore(friend, 160, 3000);

  await sendScore(child, 170, secondPassTime);

  expect(await listNotifications(friend.id, 'scorePassed')).toMatchObject([{ createdAt: expectedTime }]);
});
