import { accounts } from '@/functions/src/accounts/collections';

import { expectRefusal, listNotifications } from './helpers';
import { callCommand } from '../support/callServer';
import { createChild, createPendingChild, findFreeUsername } from '../support/fixtures';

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
