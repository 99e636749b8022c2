import { screen, userEvent } from '@testing-library/react-native';

import { storedReadTimes } from '@/services/chatReadTimes';
import { fetchGroupsByOwners, searchGroups, watchMyGroups } from '@/services/groups';
import { watchLatestMessages } from '@/services/messages';
import { buildGroup, buildMessage } from '@/tests/support/groupSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_TIME } from '@/tests/support/samples';

import { GroupsScreen } from './GroupsScreen';

jest.mock('@/services/groups');
jest.mock('@/services/messages');
jest.mock('@/services/users');

beforeEach(() => {
  watchMyGroups.mockReturnValue(createLiveResult([buildGroup()]));
  watchLatestMessages.mockReturnValue(createLiveResult([[buildMessage()]]));
  searchGroups.mockResolvedValue([]);
});

test('a child with no Groups is invited to create one', async () => {
  watchMyGroups.mockReturnValue(createLiveResult([]));
  await renderScreen(GroupsScreen);

  expect(await screen.findByText('No groups yet — create one')).toBeOnTheScreen();
});

test('a Group with a message that was not seen is marked unread', async () => {
  await renderScreen(GroupsScreen);

  expect(await screen.findByRole('button', { name: 'Dragon Artists, new messages' })).toBeOnTheScreen();
});

test('a Group whose newest message was seen is not marked unread', async () => {
  await storedReadTimes.write('koala', { dragons: SAMPLE_TIME });
  await renderScreen(GroupsScreen);

  await screen.findByText('JollyPanda88: How do you draw wings?');
  expect(screen.queryByRole('button', { name: /new messages/ })).toBeNull();
});

test('a blocked user’s message is not previewed', async () => {
  await renderScreen(GroupsScreen, { account: buildAccount({ hiddenUserIds: ['panda'] }) });

  expect(await screen.findByText('We draw dragons.')).toBeOnTheScreen();
});

test('a child whose friends have no Groups is led to search', async () => {
  fetchGroupsByOwners.mockResolvedValue([]);
  await renderScreen(GroupsScreen);

  await userEvent.press(screen.getByRole('tab', { name: 'Friends’' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Search Groups' }));

  expect(await screen.findByPlaceholderText('What do you love?')).toBeOnTheScreen();
});

test('search hides the Group of a blocked owner', async () => {
  searchGroups.mockResolvedValue([buildGroup()]);
  await renderScreen(GroupsScreen, { account: buildAccount({ hiddenUserIds: ['panda'] }) });

  await userEvent.press(screen.getByRole('tab', { name: 'Search' }));

  expect(await screen.findByText('No Groups found')).toBeOnTheScreen();
});
