import { screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { watchIncomingRequests } from '@/services/friends';
import { fetchUsers } from '@/services/users';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_AUTHOR } from '@/tests/support/samples';

import { FriendsScreen } from './FriendsScreen';

jest.mock('@/services/friends');
jest.mock('@/services/users');

beforeEach(() => {
  watchIncomingRequests.mockReturnValue(createLiveResult([]));
  fetchUsers.mockImplementation(async (_firestore, userIds) =>
    userIds.map((id) => ({ ...SAMPLE_AUTHOR, id, badges: [], postCount: 2 })),
  );
});

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function submitUsername(username) {
  await userEvent.paste(screen.getByLabelText('Friend’s Doodlecove name'), username);
  await pressButton('Send friend request');
}

test('a child with no friends is told where to add one', async () => {
  await renderScreen(FriendsScreen);

  expect(await screen.findByText('No friends yet — add one from a profile')).toBeOnTheScreen();
});

test('an unknown username stays in the field with its error', async () => {
  const sendFriendRequest = () => Promise.reject(new CommandError('usernameNotFound'));
  await renderScreen(FriendsScreen, { commands: { sendFriendRequest } });

  await submitUsername('JollyPanda8');

  expect(await screen.findByText(/We can’t find that name/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('JollyPanda8')).toBeOnTheScreen();
});

test('the child’s own username is recognized', async () => {
  await renderScreen(FriendsScreen);

  await submitUsername('@brave koala 42');

  expect(await screen.findByText('That’s you! Type your friend’s name.')).toBeOnTheScreen();
});

test('a request can be declined', async () => {
  watchIncomingRequests.mockReturnValue(createLiveResult([{ fromUserId: 'panda' }]));
  const declineFriendRequest = jest.fn();
  await renderScreen(FriendsScreen, { commands: { declineFriendRequest } });

  await pressButton('No thanks');

  expect(declineFriendRequest).toHaveBeenCalledWith({ userId: 'panda' });
});

test('a friend is removed after a confirmation', async () => {
  const removeFriend = jest.fn();
  await renderScreen(FriendsScreen, {
    account: buildAccount({ friendIds: ['panda'] }),
    commands: { removeFriend },
  });
  await pressButton('Options for JollyPanda88');
  await pressButton('Unfriend');
  await screen.findByText('Stop being friends?');

  await pressButton('Unfriend');

  expect(removeFriend).toHaveBeenCalledWith({ userId: 'panda' });
});
