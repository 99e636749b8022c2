import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { storedReadTimes } from '@/services/chatReadTimes';
import { listStoredNames, removeStoredValues } from '@/services/deviceStorage';
import { fetchFeedPage } from '@/services/feeds';
import { countMembersAmong, watchGroup, watchMembers, watchMembership } from '@/services/groups';
import { createMessage, watchMessages } from '@/services/messages';
import { failStoredReads } from '@/tests/support/failStoredReads';
import { buildGroup, buildMessage } from '@/tests/support/groupSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_AUTHOR, SAMPLE_TIME } from '@/tests/support/samples';

import { GroupDetailsScreen } from './GroupDetailsScreen';
import { GroupScreen } from './GroupScreen';

jest.mock('@/services/feeds');
jest.mock('@/services/groups');
jest.mock('@/services/messages');
jest.mock('@/hooks/useSafetyReminder', () => ({
  useSafetyReminder: () => ({ runAfterReminder: (action) => action(), reminderSheet: null }),
}));

const params = { groupId: 'dragons' };

let chatObserver;

beforeEach(() => {
  watchGroup.mockReturnValue(createLiveResult(buildGroup()));
  watchMembership.mockReturnValue(createLiveResult({ role: 'member' }));
  countMembersAmong.mockResolvedValue(0);
  createMessage.mockReset().mockResolvedValue(undefined);
  watchMessages.mockReturnValue((observer) => {
    chatObserver = observer;
    return () => {};
  });
});

function deliverMessages(items, isFromCache = false) {
  return act(async () => chatObserver.onData({ items, isFromCache }));
}

async function renderChat(messages = [buildMessage()], options = {}) {
  const result = await renderScreen(GroupScreen, { params, ...options });
  await deliverMessages(messages);
  return result;
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Say something kind'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

describe('reading', () => {
  test('opening the chat marks it read', async () => {
    await renderChat();

    await waitFor(async () => expect(await storedReadTimes.read('koala')).toEqual({ dragons: SAMPLE_TIME }));
  });

  test('a blocked user’s messages are hidden', async () => {
    await renderChat([buildMessage()], { account: buildAccount({ hiddenUserIds: ['panda'] }) });

    expect(screen.getByText('Say hi!')).toBeOnTheScreen();
  });

  test('a teenager with no parent is asked to link one', async () => {
    const toggles = { chat: false, posting: true, filters: true };

    await renderScreen(GroupScreen, { params, account: buildAccount({ parentId: null, toggles }) });

    expect(screen.getByText('Link a grown-up first')).toBeOnTheScreen();
  });

  test('a failed listener keeps the messages on screen', async () => {
    await renderChat();

    act(() => chatObserver.onError(new CommandError('serverFailed'), true));

    expect(screen.getByText(/Reconnecting/)).toBeOnTheScreen();
    expect(screen.getByText('How do you draw wings?')).toBeOnTheScreen();
  });

  test('a partial result from the cache does not replace the messages', async () => {
    await renderChat();

    await deliverMessages([buildMessage({ id: 'newest', text: 'Hello' })], true);

    expect(screen.getByText('How do you draw wings?')).toBeOnTheScreen();
  });

  test.each([
    [{ state: 'pending' }, 'Being checked'],
    [{ state: 'published' }, 'Sent'],
    [{ state: 'rejected', rejectReason: 'unkind', text: '' }, 'Not allowed'],
  ])('the author’s message with %j shows %s', async (fields, expectedStatus) => {
    await renderChat([buildMessage({ authorId: 'koala', ...fields })]);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('a message appears before the server answers', async () => {
    createMessage.mockReturnValue(new Promise(() => {}));
    await renderChat();

    await sendText('Like an umbrella');

    expect(screen.getByText('Like an umbrella')).toBeOnTheScreen();
    expect(screen.getByText('Sending')).toBeOnTheScreen();
  });

  test('a failed message is sent again with the same id', async () => {
    createMessage.mockRejectedValueOnce(new CommandError('unreachable'));
    await renderChat();
    await sendText('Like an umbrella');

    await userEvent.press(screen.getByRole('button', { name: 'Send again' }));

    expect(await screen.findByText('Being checked')).toBeOnTheScreen();
    expect(createMessage.mock.calls[1][1].id).toBe(createMessage.mock.calls[0][1].id);
  });

  test('the end of a split phone number is not sent, and stays in the field', async () => {
    await renderChat([buildMessage({ authorId: 'koala', text: 'call me on 555' })]);

    await sendText('4829');

    expect(screen.getByText('That looks like a phone number')).toBeOnTheScreen();
    expect(screen.getByLabelText('Say something kind')).toHaveDisplayValue('4829');
    expect(createMessage).not.toHaveBeenCalled();
  });

  test('the eleventh quick message gets a pause', async () => {
    await renderChat();

    for (let index = 0; index < 11; index++) await sendText('Hello');

    expect(screen.getByText('Whoa, that’s speedy!')).toBeOnTheScreen();
    expect(createMessage).toHaveBeenCalledTimes(10);
  });

  test('a picked sticker is sent', async () => {
    await renderChat();

    await userEvent.press(screen.getByRole('button', { name: 'Stickers and GIFs' }));
    await userEvent.press(screen.getByRole('button', { name: 'wink' }));

    expect(createMessage.mock.calls[0][1]).toMatchObject({ text: '', stickerId: 'wink', gifId: null });
  });

  test('a muted child has no composer', async () => {
    await renderChat([], { account: buildAccount({ status: 'muted' }) });

    expect(screen.queryByLabelText('Say something kind')).toBeNull();
  });

  test('the author deletes a long-pressed message', async () => {
    const deleteMessage = jest.fn();
    await renderChat([buildMessage({ authorId: 'koala' })], { commands: { deleteMessage } });

    fireEvent(screen.getByText('How do you draw wings?'), 'longPress');
    await userEvent.press(screen.getByRole('button', { name: 'Delete message' }));

    await waitFor(() => expect(deleteMessage).toHaveBeenCalledWith({ messageId: 'message' }));
  });
});

describe('unsent work', () => {
  /** A new render has a new store, and keeps only the device's storage. */
  function restartApp(messages = [], options = {}) {
    screen.unmount();
    return renderChat(messages, options);
  }

  async function leaveUnsentMessage() {
    createMessage.mockRejectedValueOnce(new CommandError('unreachable'));
    await renderChat([]);
    await sendText('Like an umbrella');
  }

  test('typed text survives a restart', async () => {
    await renderChat();
    fireEvent.changeText(screen.getByLabelText('Say something kind'), 'Like an umb');

    await restartApp();

    expect(screen.getByLabelText('Say something kind')).toHaveDisplayValue('Like an umb');
  });

  test('an unsent message is sent after a restart with the same id', async () => {
    await leaveUnsentMessage();
    await restartApp();

    await userEvent.press(screen.getByRole('button', { name: 'Send again' }));

    const { id } = createMessage.mock.calls[0][1];
    expect(createMessage.mock.calls[1][1]).toMatchObject({ id, text: 'Like an umbrella' });
  });

  test('a message that arrived despite the failure is shown as sent after a restart', async () => {
    await leaveUnsentMessage();
    const { id } = createMessage.mock.calls[0][1];

    await restartApp([buildMessage({ id, authorId: 'koala' })]);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('a sent message leaves nothing on the device', async () => {
    await renderChat([]);

    await sendText('Like an umbrella');

    expect(await listStoredNames('koala')).toEqual([]);
  });

  test('a deleted unsent message leaves nothing on the device', async () => {
    await leaveUnsentMessage();

    await userEvent.press(screen.getByText('Like an umbrella'));
    await userEvent.press(screen.getByRole('button', { name: 'Delete message' }));

    expect(await listStoredNames('koala')).toEqual([]);
  });

  test('a sibling does not see an unsent message', async () => {
    await leaveUnsentMessage();

    await restartApp([], { account: buildAccount({ id: 'sibling' }) });

    expect(screen.getByText('Say hi!')).toBeOnTheScreen();
  });

  test('erasing the account’s values erases an unsent message', async () => {
    await leaveUnsentMessage();

    await removeStoredValues('koala');
    await restartApp();

    expect(screen.getByText('Say hi!')).toBeOnTheScreen();
  });

  test('a corrupt stored value leaves the chat usable', async () => {
    await AsyncStorage.setItem('doodlecove/koala/unsentChat/dragons/v1', '{"draftText":');

    await renderChat();

    expect(screen.getByLabelText('Say something kind')).toHaveDisplayValue('');
  });

  describe('after a failed read', () => {
    async function typeAfterFailedRead() {
      await leaveUnsentMessage();
      const restoreReads = failStoredReads('unsentChat');
      await restartApp();
      restoreReads();
      await act(async () => fireEvent.changeText(screen.getByLabelText('Say something kind'), 'Hi'));
    }

    test('typing does not overwrite the stored outbox', async () => {
      await typeAfterFailedRead();

      await restartApp();

      expect(screen.getByText('Like an umbrella')).toBeOnTheScreen();
    });

    test('the chat says that typed text is not saved', async () => {
      await typeAfterFailedRead();

      expect(screen.getByText(/Send your message before you close the app/)).toBeOnTheScreen();
    });
  });

  test('a failed save is stated', async () => {
    await renderChat([]);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    fireEvent.changeText(screen.getByLabelText('Say something kind'), 'Like an umb');

    expect(await screen.findByText(/Send your message before you close the app/)).toBeOnTheScreen();
  });
});

describe('the Group page', () => {
  test('a full Group states the limit to a non-member', async () => {
    watchGroup.mockReturnValue(createLiveResult(buildGroup({ memberCount: 500 })));
    watchMembership.mockReturnValue(createLiveResult(null));
    await renderScreen(GroupScreen, { params });

    expect(screen.getByText(/up to 500 members/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join Group' })).toBeDisabled();
  });

  test.each([
    ['This Group is closed', null],
    ['Your Group is being checked', buildGroup({ state: 'pending' })],
    ['It could hurt someone’s feelings.', buildGroup({ state: 'rejected', rejectReason: 'unkind' })],
  ])('a Group that is not active says %j', async (expectedText, group) => {
    watchGroup.mockReturnValue(createLiveResult(group));
    await renderScreen(GroupScreen, { params });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a failed join is stated and can be repeated', async () => {
    const joinGroup = () => Promise.reject(new CommandError('unreachable'));
    watchMembership.mockReturnValue(createLiveResult(null));
    await renderScreen(GroupScreen, { params, commands: { joinGroup } });

    await userEvent.press(screen.getByRole('button', { name: 'Join Group' }));

    expect(await screen.findByText('Can’t connect')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join Group' })).toBeEnabled();
  });

  test('a failed leave is stated and keeps the child in the chat', async () => {
    const leaveGroup = () => Promise.reject(new CommandError('unreachable'));
    const { onNavigate } = await renderChat([], { commands: { leaveGroup } });
    await userEvent.press(screen.getByRole('button', { name: 'Group options' }));
    await userEvent.press(screen.getByRole('button', { name: 'Leave Group' }));

    await userEvent.press(screen.getByRole('button', { name: 'Leave' }));

    expect(await screen.findByText('Can’t connect')).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });

  test('the member list names the leader', async () => {
    fetchFeedPage.mockResolvedValue({ items: [], nextCursor: null });
    const owner = { id: 'dragons_panda', userId: 'panda', user: SAMPLE_AUTHOR, role: 'owner' };
    watchMembers.mockReturnValue(createLiveResult([owner]));
    await renderScreen(GroupDetailsScreen, { params });

    await userEvent.press(screen.getByRole('tab', { name: 'Members' }));

    expect(await screen.findByRole('button', { name: 'JollyPanda88, leader' })).toBeOnTheScreen();
  });

  test('a post made from the page targets the Group', async () => {
    fetchFeedPage.mockResolvedValue({ items: [], nextCursor: null });
    const { onNavigate } = await renderScreen(GroupDetailsScreen, { params });

    await userEvent.press(screen.getByRole('button', { name: 'Make a post' }));

    expect(onNavigate).toHaveBeenCalledWith('Create', { groupId: 'dragons' });
  });
});
