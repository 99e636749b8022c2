import { makeFriends } from '@/dev/demo/actions';
import { getFriendshipId } from '@/domain/friends/schema';
import { accounts } from '@/functions/src/accounts/collections';
import { friendships } from '@/functions/src/friends/collections';

import { callCommand } from '../support/callServer';
import { createChild, createCreator, createPendingChild, findFreeUsername } from '../support/fixtures';

import { expectRefusal, listNotifications } from './helpers';

let sender;

beforeEach(async () => {
  sender = await createChild();
});

function sendRequest({ username }) {
  return callCommand(sender.id, 'sendFriendRequest', { username });
}

test('a request notifies its recipient and makes no friends yet', async () => {
  const recipient = await createChild();

  await sendRequest(recipient);

  expect(await listNotifications(recipient.id, 'friendRequest')).toMatchObject([{ actorId: sender.id }]);
  expect((await accounts.get(sender.id)).friendIds).toEqual([]);
});

test('accepting a request makes both children friends', async () => {
  const recipient = await createChild();
  await sendRequest(recipient);

  await callCommand(recipient.id, 'acceptFriendRequest', { userId: sender.id });

  expect((await accounts.get(sender.id)).friendIds).toEqual([recipient.id]);
  expect((await accounts.get(recipient.id)).friendIds).toEqual([sender.id]);
});

test('a sender cannot accept their own request', async () => {
  const recipient = await createChild();
  await sendRequest(recipient);

  await expectRefusal(callCommand(sender.id, 'acceptFriendRequest', { userId: recipient.id }), 'notFound');
});

test.each([
  ['an unknown username', async () => ({ username: await findFreeUsername() })],
  ['a pending child', () => createPendingChild()],
  ['a banned child', () => createChild({ status: 'banned' })],
  ['the sender', () => sender],
])('a request to %s finds no one', async (_description, getRecipient) => {
  await expectRefusal(sendRequest(await getRecipient()), 'usernameNotFound');
});

function sendAnswer(recipient, name) {
  return callCommand(recipient.id, name, { userId: sender.id });
}

test('a username is found however it is typed', async () => {
  const recipient = await createChild();

  await sendRequest({ username: ` @${recipient.username.toUpperCase().replace(/\d/, ' $&')} ` });

  expect(await listNotifications(recipient.id, 'friendRequest')).toHaveLength(1);
});

test('two children who ask each other at once become friends', async () => {
  const recipient = await createChild();

  await Promise.all([
    sendRequest(recipient),
    callCommand(recipient.id, 'sendFriendRequest', { username: sender.username }),
  ]);

  expect((await accounts.get(sender.id)).friendIds).toEqual([recipient.id]);
});

test.each(['acceptFriendRequest', 'declineFriendRequest'])(
  '%s deletes the request’s notification',
  async (name) => {
    const recipient = await createChild();
    await sendRequest(recipient);

    await sendAnswer(recipient, name);

    expect(await listNotifications(recipient.id, 'friendRequest')).toEqual([]);
  },
);

test('repeating a declined request reads as waiting and notifies no one', async () => {
  const recipient = await createChild();
  await sendRequest(recipient);
  await sendAnswer(recipient, 'declineFriendRequest');

  expect(await sendRequest(recipient)).toEqual({ isFriend: false });

  expect(await listNotifications(recipient.id, 'friendRequest')).toEqual([]);
});

test('a child who declined can change their mind', async () => {
  const recipient = await createChild();
  await sendRequest(recipient);
  await sendAnswer(recipient, 'declineFriendRequest');

  const response = await callCommand(recipient.id, 'sendFriendRequest', { username: sender.username });

  expect(response).toEqual({ isFriend: true });
});

test('unfriending ends the friendship for both', async () => {
  const friend = await createChild();
  await makeFriends(sender, friend);

  await callCommand(sender.id, 'removeFriend', { userId: friend.id });

  expect((await accounts.get(sender.id)).friendIds).toEqual([]);
  expect((await accounts.get(friend.id)).friendIds).toEqual([]);
});

test('removeFriend does not clear a declined request', async () => {
  const recipient = await createChild();
  await sendRequest(recipient);
  await sendAnswer(recipient, 'declineFriendRequest');

  await callCommand(sender.id, 'removeFriend', { userId: recipient.id });

  expect((await friendships.get(getFriendshipId(sender.id, recipient.id))).status).toBe('declined');
});

describe('with 200 friends', () => {
  const friendIds = Array.from({ length: 200 }, (_, index) => `friend${index}`);

  test('a child cannot send a request', async () => {
    await accounts.doc(sender.id).update({ friendIds });

    await expectRefusal(sendRequest(await createChild()), 'friendLimit');
  });

  test('a child cannot accept a request', async () => {
    const recipient = await createChild({ friendIds });
    await sendRequest(recipient);

    await expectRefusal(sendAnswer(recipient, 'acceptFriendRequest'), 'friendLimit');
  });
});

test('a creator cannot send a request', async () => {
  const creator = await createCreator();

  await expectRefusal(
    callCommand(creator.id, 'sendFriendRequest', { username: sender.username }),
    'forbidden',
  );
});
