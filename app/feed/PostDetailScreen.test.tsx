import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { commentSchema } from '@/domain/comments/schema';
import { CommandError } from '@/domain/errors';
import { useFriends } from '@/hooks/useFriends';
import { createComment, fetchOlderComments, watchComments } from '@/services/comments';
import { fetchPost } from '@/services/posts';
import { connectivityChanged } from '@/store/sessionSlice';
import { failStoredReads } from '@/tests/support/failStoredReads';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, buildPost, SAMPLE_AUTHOR, SAMPLE_TIME } from '@/tests/support/samples';

import { PostDetailScreen } from './PostDetailScreen';
import { useComments } from './useComments';

jest.mock('@/hooks/useFriends');
jest.mock('@/services/comments');
jest.mock('@/services/posts');

function buildComment(fields) {
  return commentSchema.parse({
    id: 'comment',
    postId: 'post',
    authorId: 'frog',
    author: { ...SAMPLE_AUTHOR, username: 'ZippyFrog64' },
    groupId: null,
    text: 'What a whale',
    state: 'published',
    isScreened: true,
    createdAt: SAMPLE_TIME,
    ...fields,
  });
}

function mockComment(fields = {}) {
  watchComments.mockReturnValue(createLiveResult({ items: [buildComment(fields)], documentCount: 1 }));
}

function renderPost(accountFields = {}, commands = {}) {
  return renderScreen(PostDetailScreen, {
    params: { postId: 'post' },
    account: buildAccount(accountFields),
    commands,
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function typeComment(text) {
  const field = await screen.findByLabelText('Add kind words');
  await act(async () => fireEvent.changeText(field, text));
}

async function sendFirstComment(text) {
  await typeComment(text);
  await pressButton('Send');
  await pressButton('Got it!');
}

function listSentComments() {
  return createComment.mock.calls.map(([, , comment]) => comment);
}

beforeEach(() => {
  fetchPost.mockResolvedValue(buildPost());
  createComment.mockReset().mockResolvedValue(null);
  useFriends.mockReturnValue({ data: [{ id: 'panda', ...SAMPLE_AUTHOR }] });
  mockComment();
});

test('a post shows its comments and their count', async () => {
  await renderPost();

  expect(await screen.findByText('What a whale')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Comments · 1' })).toBeOnTheScreen();
});

describe('more comments than the listener holds', () => {
  const nextCursor = { seconds: 1, nanoseconds: 0, id: 'older' };

  async function reachEnd() {
    const caption = await screen.findByText('Meet Bubbles!');
    await act(async () => fireEvent(caption, 'endReached'));
  }

  beforeEach(() => {
    const newestComments = Array.from({ length: 30 }, (_, index) => buildComment({ id: `comment${index}` }));
    watchComments.mockReturnValue(createLiveResult({ items: newestComments, documentCount: 30 }));
    fetchOlderComments.mockReset().mockResolvedValue({ items: [buildComment({ id: 'older' })], nextCursor });
  });

  test('the first older page fixes the listener’s boundary, so that new comments leave no gap', async () => {
    await renderPost();

    await reachEnd();

    expect(watchComments).toHaveBeenLastCalledWith({}, 'koala', 'post', SAMPLE_TIME);
  });

  test('a further page is one query after the last cursor', async () => {
    await renderPost();
    await reachEnd();
    watchComments.mockClear();
    fetchOlderComments.mockClear();

    await reachEnd();

    expect(fetchOlderComments.mock.calls).toEqual([
      [{}, 'koala', 'post', { boundaryTime: SAMPLE_TIME, cursor: nextCursor }],
    ]);
    expect(watchComments).not.toHaveBeenCalled();
  });

  test('a skipped document does not end paging', async () => {
    watchComments.mockReturnValue(createLiveResult({ items: [buildComment()], documentCount: 30 }));
    await renderPost();

    await reachEnd();

    expect(fetchOlderComments).toHaveBeenCalled();
  });

  describe('with an older page loaded', () => {
    let timeline;

    function Timeline() {
      timeline = useComments(buildPost());
      return null;
    }

    const listOlderIds = () => timeline.data.slice(30).map(({ id }) => id);

    /** Returns the function that answers the request. */
    function requestNextPage() {
      let resolvePage;
      fetchOlderComments.mockReturnValueOnce(new Promise((resolve) => (resolvePage = resolve)));
      act(() => void timeline.fetchNextPage());
      return () =>
        act(async () => resolvePage({ items: [buildComment({ id: 'oldest' })], nextCursor: null }));
    }

    beforeEach(async () => {
      await renderScreen(Timeline);
      await act(() => timeline.fetchNextPage());
    });

    test('a comment that is deleted during a page request stays deleted', async () => {
      const answerRequest = requestNextPage();
      act(() => timeline.removeItem('older'));

      await answerRequest();

      expect(listOlderIds()).toEqual(['oldest']);
    });

    test('a late page does not undo a refresh', async () => {
      const answerRequest = requestNextPage();
      fetchOlderComments.mockResolvedValue({ items: [buildComment({ id: 'refreshed' })], nextCursor });
      await act(async () => timeline.refetch());

      await answerRequest();

      expect(listOlderIds()).toEqual(['refreshed']);
    });

    test('a failed refresh keeps the loaded comments', async () => {
      watchComments.mockReturnValue(() => () => {});
      fetchOlderComments.mockRejectedValue(new CommandError('unreachable'));

      await act(async () => timeline.refetch());

      expect(timeline.data).toHaveLength(31);
    });
  });

  test('a failed page can be retried', async () => {
    fetchOlderComments.mockRejectedValueOnce(new CommandError('unreachable'));
    await renderPost();
    await reachEnd();

    await pressButton('Try again');

    expect(screen.queryByText('Can’t connect')).not.toBeOnTheScreen();
  });
});

test('a blocked user’s comment is not counted', async () => {
  await renderPost({ hiddenUserIds: ['frog'] });

  expect(await screen.findByRole('heading', { name: 'Comments' })).toBeOnTheScreen();
});

test('a blocked user’s post says that it is gone', async () => {
  await renderPost({ hiddenUserIds: ['panda'] });

  expect(await screen.findByText('It’s not here anymore')).toBeOnTheScreen();
});

test('a blocked user’s comment is hidden', async () => {
  await renderPost({ hiddenUserIds: ['frog'] });

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('an author sees why their comment was rejected', async () => {
  mockComment({ authorId: 'koala', state: 'rejected', rejectReason: 'unkind' });

  await renderPost();

  expect(await screen.findByText('It could hurt someone’s feelings.')).toBeOnTheScreen();
});

test('a deleted post says that it is gone', async () => {
  fetchPost.mockRejectedValue(new CommandError('notFound'));

  await renderPost();

  expect(await screen.findByText('It’s not here anymore')).toBeOnTheScreen();
});

test('a rejected post shows its reason and takes no comments', async () => {
  fetchPost.mockResolvedValue(buildPost({ authorId: 'koala', state: 'rejected', rejectReason: 'unkind' }));

  await renderPost();

  expect(await screen.findByText('It could hurt someone’s feelings.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add kind words')).not.toBeOnTheScreen();
});

test('the safety reminder comes before the first comment only', async () => {
  await renderPost();

  await sendFirstComment(' Nice colors ');
  await pressButton('Great job!');

  await waitFor(() =>
    expect(listSentComments()).toMatchObject([{ text: 'Nice colors' }, { text: 'Great job!' }]),
  );
});

test('blocked text is explained, kept and not sent', async () => {
  await renderPost();

  await sendFirstComment('call me 5551234567');

  expect(await screen.findByText('That looks like a phone number')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('call me 5551234567')).toBeOnTheScreen();
  expect(createComment).not.toHaveBeenCalled();
});

test('a child at risk sees a caring note, and the comment is sent', async () => {
  await renderPost();

  await sendFirstComment('i want to hurt myself');

  expect(await screen.findByText('You matter to us')).toBeOnTheScreen();
  expect(createComment).toHaveBeenCalledTimes(1);
});

test('a failed comment returns to the field and is retried under the same id', async () => {
  createComment.mockRejectedValueOnce(new CommandError('unreachable'));
  await renderPost();
  await sendFirstComment('Nice colors');
  await screen.findByDisplayValue('Nice colors');

  await pressButton('Send');

  await waitFor(() => expect(createComment).toHaveBeenCalledTimes(2));
  const [firstAttempt, secondAttempt] = listSentComments();
  expect(secondAttempt).toEqual(firstAttempt);
});

describe('a typed comment', () => {
  async function reopenPost() {
    screen.unmount();
    await renderPost();
    return screen.findByLabelText('Add kind words');
  }

  test('is there when the post is opened again', async () => {
    await renderPost();
    await typeComment('Nice col');

    expect(await reopenPost()).toHaveDisplayValue('Nice col');
  });

  test('is resent under the same id when the screen closed before the server answered', async () => {
    createComment.mockReturnValueOnce(new Promise(() => {}));
    await renderPost();
    await sendFirstComment('Nice colors');
    await reopenPost();

    await pressButton('Send');

    const [firstAttempt, secondAttempt] = listSentComments();
    expect(secondAttempt).toEqual(firstAttempt);
  });

  test('is not overwritten after a failed read', async () => {
    await renderPost();
    await typeComment('Nice col');
    const restoreReads = failStoredReads('commentDraft');
    await reopenPost();
    restoreReads();

    await typeComment('W');

    expect(await reopenPost()).toHaveDisplayValue('Nice col');
  });

  describe('when an earlier comment fails after the screen closed', () => {
    let rejectComment;

    beforeEach(async () => {
      createComment.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectComment = reject)));
      await renderPost();
      await sendFirstComment('Nice colors');
    });

    test('is kept if it was typed on the reopened screen', async () => {
      await reopenPost();
      await typeComment('Great whale');

      await act(async () => rejectComment(new CommandError('unreachable')));

      expect(await reopenPost()).toHaveDisplayValue('Great whale');
    });

    test('is appended to the failed comment if it was typed before closing', async () => {
      await typeComment('and lines');
      await reopenPost();

      await act(async () => rejectComment(new CommandError('unreachable')));

      expect(await reopenPost()).toHaveDisplayValue('Nice colors and lines');
    });
  });

  test('is not kept once it is sent', async () => {
    await renderPost();
    await sendFirstComment('Nice colors');

    expect(await reopenPost()).toHaveDisplayValue('');
  });

  test('stays in the field while offline', async () => {
    const { store } = await renderPost();
    act(() => void store.dispatch(connectivityChanged(false)));

    await sendFirstComment('Nice colors');

    expect(await screen.findByDisplayValue('Nice colors')).toBeOnTheScreen();
    expect(createComment).not.toHaveBeenCalled();
  });

  test('is sent when the device is full', async () => {
    await renderPost();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

    await sendFirstComment('Nice colors');

    expect(listSentComments()).toMatchObject([{ text: 'Nice colors' }]);
  });
});

test('a comment over 150 characters cannot be sent', async () => {
  await renderPost();

  await typeComment('a'.repeat(151));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a suggestion completes a friend’s mention', async () => {
  await renderPost();
  await typeComment('Look @jol');

  await pressButton('@JollyPanda88');

  expect(screen.getByLabelText('Add kind words').props.value).toBe('Look @JollyPanda88 ');
});

test.each([
  [
    { status: 'muted', mutedUntil: new Date(2099, 0, 5, 16, 30) },
    /sharing break until Monday, January 5 at 4:30 PM/,
  ],
  [{ toggles: { chat: true, posting: false, filters: true } }, /Posting is turned off by your grown-up/],
  [{ role: 'creator' }, /Creators can’t comment on kids’ posts/],
])('an account with %j sees a notice instead of the field', async (accountFields, expectedNotice) => {
  await renderPost(accountFields);

  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add kind words')).not.toBeOnTheScreen();
});

test('a child deletes their own comment after a question', async () => {
  const deleteComment = jest.fn();
  mockComment({ authorId: 'koala' });
  await renderPost({}, { deleteComment });

  await pressButton('More about this comment');
  await pressButton('Delete comment');
  await pressButton('Delete');

  await waitFor(() => expect(deleteComment).toHaveBeenCalledWith({ commentId: 'comment' }));
});
