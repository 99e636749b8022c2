import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { CommandError } from '@/domain/errors';
import { listDrafts } from '@/services/drafts';
import { createPost } from '@/services/posts';
import { hasPost } from '@/services/publishQueue';
import { SAMPLE_ARTWORK, storeDraft } from '@/tests/support/draftSamples';
import { createTestServices } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { createStore } from '.';
import { cancelQueuedDraft, enqueueDraft } from './draftThunks';
import { startPublishQueue } from './publishQueue';
import { accountReceived, connectivityChanged, sessionEnded } from './sessionSlice';

jest.mock('@/services/posts');
jest.mock('@/services/publishQueue', () => ({
  ...jest.requireActual('@/services/publishQueue'),
  hasPost: jest.fn(),
}));

const STEPS = ['before the upload', 'after the upload', 'before the post', 'after the post'];

let services;
let upload;
/** The ids of the posts that the fake server holds. Like the real one, it takes each id once. */
let postIds;
/** What happens, once, at a step of `STEPS`. */
let faults;

async function passStep(step) {
  const fault = faults[step];
  delete faults[step];
  await fault?.();
}

beforeEach(() => {
  jest.useFakeTimers();
  postIds = new Set();
  faults = {};
  upload = jest.fn(async () => {
    await passStep('before the upload');
    await passStep('after the upload');
  });
  services = {
    ...createTestServices({ enterChallenge: () => null }),
    mediaStore: { upload, remove: jest.fn(async () => {}) },
  };
  createPost.mockReset().mockImplementation(async (_firestore, _userId, { id }) => {
    expect(upload).toHaveBeenCalledWith(expect.objectContaining({ postId: id }), expect.anything());
    await passStep('before the post');
    postIds.add(id);
    await passStep('after the post');
  });
  hasPost.mockImplementation(async (_firestore, postId) => postIds.has(postId));
});

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app anew on the same device. */
async function launchApp({ isOnline = true, account = buildAccount() } = {}) {
  const store = createStore(services);
  store.dispatch(accountReceived(account));
  store.dispatch(connectivityChanged(isOnline));
  const stopQueue = startPublishQueue(store);
  await advanceTime();
  return { store, stopQueue };
}

function storeQueuedDraft(fields = {}) {
  return storeDraft(services.fileStore, { status: { state: 'queued' }, ...fields });
}

async function getStatuses() {
  return (await listDrafts('koala')).map(({ status }) => status);
}

async function expectOnePost() {
  expect(postIds.size).toBe(1);
  expect(await getStatuses()).toMatchObject([{ state: 'sent' }]);
}

test.each(STEPS)('a connection cut %s still makes one post', async (step) => {
  faults[step] = () => Promise.reject(new CommandError('unreachable'));
  await storeQueuedDraft();
  await launchApp();
  expect(await getStatuses()).toEqual([{ state: 'queued' }]);

  await advanceTime(1000);

  await expectOnePost();
});

test.each(STEPS)('a kill %s still makes one post', async (step) => {
  faults[step] = () => new Promise(() => {});
  await storeQueuedDraft();
  (await launchApp()).stopQueue();
  expect(await getStatuses()).toEqual([{ state: 'queued' }]);

  await launchApp();

  await expectOnePost();
});

test('a failure to record the sent post still makes one post', async () => {
  await storeQueuedDraft();
  faults['after the post'] = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  (await launchApp()).stopQueue();

  await launchApp();

  await expectOnePost();
});

test('a queued draft waits for the end of quiet hours', async () => {
  await storeQueuedDraft();
  const quietWindow = { startsAt: Date.now(), endsAt: Date.now() + 3_600_000 };
  const { store } = await launchApp({ account: buildAccount({ quietWindow }) });
  expect(upload).not.toHaveBeenCalled();

  store.dispatch(accountReceived(buildAccount()));
  await advanceTime();

  await expectOnePost();
});

test('a double tap makes one post', async () => {
  const draft = await storeDraft(services.fileStore);
  const { store } = await launchApp();

  await Promise.all([store.dispatch(enqueueDraft(draft)), store.dispatch(enqueueDraft(draft))]);
  await advanceTime();

  await expectOnePost();
});

test('nothing is sent offline, and a reconnect sends it', async () => {
  await storeQueuedDraft();
  const { store } = await launchApp({ isOnline: false });
  expect(upload).not.toHaveBeenCalled();

  store.dispatch(connectivityChanged(true));
  await advanceTime();

  await expectOnePost();
});

test('the delay between attempts doubles', async () => {
  upload.mockRejectedValue(new CommandError('unreachable'));
  await storeQueuedDraft();
  await launchApp();

  await advanceTime(1000 + 2000 + 3999);

  expect(upload).toHaveBeenCalledTimes(3);
});

test('a return to the foreground retries at once', async () => {
  upload.mockRejectedValueOnce(new CommandError('unreachable'));
  await storeQueuedDraft();
  await launchApp();

  AppState.addEventListener.mock.lastCall[1]('active');
  await advanceTime();

  await expectOnePost();
});

test('a draft that keeps failing does not hold up the next', async () => {
  upload.mockRejectedValueOnce(new CommandError('serverFailed'));
  await storeQueuedDraft({ updatedAt: 1 });
  const second = await storeQueuedDraft({ updatedAt: 2 });

  await launchApp();

  expect([...postIds]).toEqual([second.postId]);
});

test('a permanent error returns the draft with its reason', async () => {
  upload.mockRejectedValue(new CommandError('backgroundHasFace'));
  await storeQueuedDraft();

  await launchApp();

  expect(await getStatuses()).toEqual([{ state: 'refused', reason: 'backgroundHasFace', isSeen: false }]);
});

test('a permanent error after a lost reply does not offer the post a second time', async () => {
  faults['after the post'] = () => Promise.reject(new CommandError('unreachable'));
  await storeQueuedDraft();
  await launchApp();
  upload.mockRejectedValue(new CommandError('forbidden'));

  await advanceTime(1000);

  await expectOnePost();
});

test('a write that the rules refuse is explained by the mute', async () => {
  createPost.mockRejectedValue(new CommandError('writeRefused'));
  await storeQueuedDraft();
  await launchApp({ account: buildAccount({ status: 'muted' }) });

  await advanceTime(3000);

  expect(await getStatuses()).toMatchObject([{ state: 'refused', reason: 'muted' }]);
});

test('a sign-out during the upload leaves the draft queued for its owner', async () => {
  await storeQueuedDraft();
  const { store } = await launchApp({ isOnline: false });
  faults['after the upload'] = () => {
    store.dispatch(sessionEnded(null));
    store.dispatch(accountReceived(buildAccount({ id: 'panda' })));
  };

  store.dispatch(connectivityChanged(true));
  await advanceTime(5000);

  expect(createPost).not.toHaveBeenCalled();
  expect(await getStatuses()).toEqual([{ state: 'queued' }]);
});

test.each([
  [true, 'AAAA'],
  [false, null],
])('with hasPhoto %s, the upload carries the photo %s', async (hasPhoto, photoBase64) => {
  await storeQueuedDraft({
    artwork: { ...SAMPLE_ARTWORK, hasPhoto },
    photoUri: 'data:image/jpeg;base64,AAAA',
  });

  await launchApp();

  expect(upload.mock.lastCall[0].photoBase64).toBe(photoBase64);
});

test('a challenge draft is entered by command', async () => {
  const { postId } = await storeQueuedDraft({ challengeId: 'today', caption: 'A monster' });

  await launchApp();

  expect(services.sendCommand.mock.calls).toEqual([
    ['enterChallenge', { postId, challengeId: 'today', caption: 'A monster', tags: [] }],
  ]);
  expect(createPost).not.toHaveBeenCalled();
});

test('a drawing with a corrupt file returns to its author', async () => {
  const { id } = await storeQueuedDraft();
  await services.fileStore.write(`koala/drafts/${id}.artwork.v1`, '{"version":');

  await launchApp();

  expect(await getStatuses()).toMatchObject([{ state: 'refused', reason: 'artworkInvalid' }]);
});

test('an entry that is lost while the draft waits still makes one post', async () => {
  await storeQueuedDraft();
  const { store } = await launchApp({ isOnline: false });
  await AsyncStorage.clear();

  store.dispatch(connectivityChanged(true));
  await advanceTime();

  await expectOnePost();
});

describe('canceling', () => {
  let draft;
  let store;

  beforeEach(async () => {
    draft = await storeDraft(services.fileStore);
    ({ store } = await launchApp({ isOnline: false }));
    await store.dispatch(enqueueDraft(draft));
  });

  async function reconnect() {
    store.dispatch(connectivityChanged(true));
    await advanceTime();
  }

  test('a draft that waits offline is never uploaded', async () => {
    await store.dispatch(cancelQueuedDraft(draft));

    await reconnect();

    expect(upload).not.toHaveBeenCalled();
    expect(await getStatuses()).toEqual([{ state: 'editing' }]);
  });

  test('during the upload makes no post', async () => {
    faults['before the upload'] = () => store.dispatch(cancelQueuedDraft(draft));

    await reconnect();

    expect(postIds.size).toBe(0);
    expect(await getStatuses()).toEqual([{ state: 'editing' }]);
  });

  test('during the upload discards the uploaded image', async () => {
    faults['before the upload'] = () => store.dispatch(cancelQueuedDraft(draft));

    await reconnect();

    expect(services.mediaStore.remove).toHaveBeenCalledWith(`serveMedia/${upload.mock.lastCall[0].postId}`);
  });

  test('and publishing again during the upload makes one post', async () => {
    faults['before the upload'] = async () => {
      await store.dispatch(cancelQueuedDraft(draft));
      await store.dispatch(enqueueDraft(draft));
    };

    await reconnect();

    await expectOnePost();
  });

  test('is refused after a request whose reply was lost, also after a restart', async () => {
    faults['after the post'] = () => Promise.reject(new CommandError('unreachable'));
    await reconnect();
    const relaunch = await launchApp({ isOnline: false });

    expect(await relaunch.store.dispatch(cancelQueuedDraft(draft))).toBe(false);
  });
});
