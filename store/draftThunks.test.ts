import AsyncStorage from '@react-native-async-storage/async-storage';

import { listDrafts, readDraftPicture, removeAllDrafts } from '@/services/drafts';
import { SAMPLE_ARTWORK, storeDraft } from '@/tests/support/draftSamples';
import { createTestServices } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { createStore } from '.';
import { selectDrafts } from './draftsSlice';
import {
  deleteDraft,
  discardBlankDraft,
  enqueueDraft,
  loadDrafts,
  reopenPost,
  saveDraft,
} from './draftThunks';
import { accountReceived, sessionEnded } from './sessionSlice';

let fileStore;
let store;

beforeEach(() => {
  const services = createTestServices();
  fileStore = services.fileStore;
  store = createStore(services);
  store.dispatch(accountReceived(buildAccount()));
});

test('an unreadable index entry costs no other draft, and is not overwritten', async () => {
  const [broken, intact] = [await storeDraft(fileStore), await storeDraft(fileStore)];
  const brokenKey = `doodlecove/koala/draft-${broken.id}/v1`;
  await AsyncStorage.setItem(brokenKey, '{"id":');

  await store.dispatch(saveDraft(intact, { caption: 'Still here' }));

  expect(await listDrafts('koala')).toMatchObject([{ caption: 'Still here' }]);
  expect(await AsyncStorage.getItem(brokenKey)).toBe('{"id":');
});

test('two saves at once both count', async () => {
  const draft = await storeDraft(fileStore);

  await Promise.all([
    store.dispatch(saveDraft(draft, { caption: 'A whale' })),
    store.dispatch(saveDraft(draft, { tagText: 'ocean' })),
  ]);

  expect(await listDrafts('koala')).toMatchObject([{ caption: 'A whale', tagText: 'ocean' }]);
});

test('a sibling sees none of the drafts, even from a load that ends after the switch', async () => {
  await storeDraft(fileStore);
  const lateLoad = store.dispatch(loadDrafts());
  store.dispatch(sessionEnded(null));
  store.dispatch(accountReceived(buildAccount({ id: 'panda' })));

  await lateLoad;

  expect(selectDrafts(store.getState())).toBeUndefined();
  expect(await store.dispatch(loadDrafts())).toEqual([]);
});

test('a late autosave does not change a queued draft', async () => {
  const draft = await storeDraft(fileStore, { status: { state: 'queued' } });

  await store.dispatch(saveDraft(draft, { artwork: { ...SAMPLE_ARTWORK, strokes: [] } }));

  expect((await readDraftPicture(fileStore, draft)).artwork).toEqual(SAMPLE_ARTWORK);
});

test('a selfie without exactly one face cannot be queued', async () => {
  const draft = await storeDraft(fileStore, { kind: 'selfie', isShareable: false });

  await store.dispatch(enqueueDraft(draft));

  expect(await listDrafts('koala')).toMatchObject([{ status: { state: 'editing' } }]);
});

test('a reopened post is queued under a new post id', async () => {
  const draft = await storeDraft(fileStore, { status: { state: 'sent', isScreened: true } });

  expect(await store.dispatch(reopenPost(draft.postId))).toBe(draft.id);
  await store.dispatch(enqueueDraft(draft));

  expect((await listDrafts('koala'))[0].postId).not.toBe(draft.postId);
});

test('a post from another device does not reopen', async () => {
  expect(await store.dispatch(reopenPost('unknown'))).toBeNull();
});

test('deleting a draft erases its photo', async () => {
  const draft = await storeDraft(fileStore, { photoUri: 'data:image/jpeg;base64,AAAA' });
  const photoPath = `koala/drafts/${draft.id}.photo.v1`;
  expect(await fileStore.read(photoPath)).not.toBeNull();

  await store.dispatch(deleteDraft(draft));

  expect(await fileStore.read(photoPath)).toBeNull();
});

test('erasing one account’s drafts keeps a sibling’s', async () => {
  await storeDraft(fileStore);
  await storeDraft(fileStore, { ownerId: 'panda' });

  await removeAllDrafts(fileStore, 'koala');

  expect([(await listDrafts('koala')).length, (await listDrafts('panda')).length]).toEqual([0, 1]);
});

test.each([
  ['', 0],
  ['Typed words', 1],
])('a blank canvas with the caption %j leaves %i drafts', async (caption, draftCount) => {
  const draft = await storeDraft(fileStore, { caption });

  await store.dispatch(discardBlankDraft(draft));

  expect(await listDrafts('koala')).toHaveLength(draftCount);
});
