import { screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { fetchFeedPage } from '@/services/feeds';
import { setFollow, watchFollows } from '@/services/follows';
import { watchBlocks, watchIncomingRequests, watchSentRequests } from '@/services/friends';
import { watchUser } from '@/services/users';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_AUTHOR } from '@/tests/support/samples';

import { MeScreen } from './MeScreen';
import { ProfileScreen } from './ProfileScreen';

jest.mock('@/services/feeds');
jest.mock('@/services/follows');
jest.mock('@/services/friends');
jest.mock('@/services/users');
jest.mock('@/components/catalogue/CreatorShelf', () => ({ CreatorShelf: () => null }));

const PANDA = { ...SAMPLE_AUTHOR, id: 'panda', badges: [], postCount: 2 };

beforeEach(() => {
  fetchFeedPage.mockResolvedValue({ items: [], nextCursor: null });
  watchUser.mockReturnValue(createLiveResult(PANDA));
  for (const watch of [watchBlocks, watchFollows, watchIncomingRequests, watchSentRequests]) {
    watch.mockReturnValue(createLiveResult([]));
  }
});

function renderProfile(options = {}) {
  return renderScreen(ProfileScreen, { params: { userId: 'panda' }, ...options });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a refused friend request is explained', async () => {
  const sendFriendRequest = () => Promise.reject(new CommandError('friendLimit'));
  await renderProfile({ commands: { sendFriendRequest } });

  await pressButton('Add friend');

  expect(await screen.findByText('That’s too many friends')).toBeOnTheScreen();
});

test('a declined request looks like one that waits', async () => {
  watchSentRequests.mockReturnValue(createLiveResult([{ status: 'declined' }]));

  await renderProfile();

  expect(await screen.findByText('Request sent.')).toBeOnTheScreen();
});

test('a creator is not offered a friendship with a child', async () => {
  await renderProfile({ account: buildAccount({ role: 'creator' }) });

  await screen.findByText('No creations yet');
  expect(screen.queryByRole('button', { name: 'Add friend' })).toBeNull();
});

test('a creator’s profile offers a follow', async () => {
  watchUser.mockReturnValue(createLiveResult({ ...PANDA, isCreator: true }));
  await renderProfile();

  await pressButton('Follow');

  expect(setFollow).toHaveBeenCalledWith({}, 'koala', 'panda', true);
});

test('a banned or deleted user’s profile is not here', async () => {
  watchUser.mockReturnValue(createLiveResult(null));

  await renderProfile();

  expect(screen.getByText('This profile isn’t here')).toBeOnTheScreen();
});

test('a block by the other user is not revealed', async () => {
  await renderProfile({ account: buildAccount({ hiddenUserIds: ['panda'] }) });

  expect(screen.getByText('There’s plenty more to see in the cove.')).toBeOnTheScreen();
});

test('the user’s own profile changes their avatar', async () => {
  const setAvatar = jest.fn();
  await renderProfile({ params: { userId: 'koala' }, commands: { setAvatar } });
  await pressButton('Change avatar');

  await userEvent.press(screen.getByRole('radio', { name: /^fox$/i }));
  await pressButton('That’s me!');

  expect(setAvatar).toHaveBeenCalledWith({ avatarId: 'fox' });
});

test('Me counts the waiting friend requests', async () => {
  watchIncomingRequests.mockReturnValue(createLiveResult([{ fromUserId: 'frog' }]));
  const { onNavigate } = await renderScreen(MeScreen);

  await pressButton('1 friend request');

  expect(onNavigate).toHaveBeenCalledWith('Friends', undefined);
});

test('Me lists the badges that are still to earn', async () => {
  await renderScreen(MeScreen);

  await pressButton('0 Badges');

  expect(screen.getByText('Finish a quiz')).toBeOnTheScreen();
});

test('another user’s profile lists only the badges that they earned', async () => {
  watchUser.mockReturnValue(createLiveResult({ ...PANDA, badges: ['firstGroup'] }));
  await renderProfile();

  await pressButton('Group starter');

  expect(screen.getByText('Start a Group')).toBeOnTheScreen();
  expect(screen.queryByText('Finish a quiz')).not.toBeOnTheScreen();
});

test('a block that cannot reach the server says so and can be sent again', async () => {
  const blockUser = jest.fn().mockRejectedValueOnce(new CommandError('unreachable'));
  await renderProfile({ commands: { blockUser } });
  await pressButton('More options');
  await pressButton('Block');
  await pressButton('Block JollyPanda88');
  await screen.findByText('Can’t connect');

  await pressButton('Block JollyPanda88');

  expect(blockUser).toHaveBeenCalledTimes(2);
});
