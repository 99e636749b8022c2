import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEmptyArtwork } from '@/domain/artwork/schema';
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
  const draft = await storeDraft(fileStore, { caption, artwork: createEmptyArtwork() });

  await store.dispatch(discardBlankDraft(draft));

  expect(await listDrafts('koala')).toHaveLength(draftCount);
});

test('a canvas that was cleared but not saved keeps its stored drawing', async () => {
  const draft = await storeDraft(fileStore);

  await store.dispatch(discardBlankDraft(draft));

  expect(await listDrafts('koala')).toHaveLength(1);
});

describe('with corrupt storage', () => {
  const PHOTO_FIELDS = {
    artwork: { ...SAMPLE_ARTWORK, hasPhoto: true },
    photoUri: 'data:image/jpeg;base64,AAAA',
  };

  function corruptFile(draft, name) {
    return fileStore.write(`koala/drafts/${draft.id}.${name}.v1`, '\u0000\ufffd{');
  }

  test.each([
    ['truncated', (key) => AsyncStorage.setItem(key, '{"id":')],
    ['missing', (key) => AsyncStorage.removeItem(key)],
  ])('a drawing whose entry is %s is recovered', async (_description, damageEntry) => {
    const { id } = await storeDraft(fileStore);
    await damageEntry(`doodlecove/koala/draft-${id}/v1`);

    const drafts = await store.dispatch(loadDrafts());

    expect(drafts).toMatchObject([{ id, kind: 'art', status: { state: 'editing', isRecovered: true } }]);
  });

  test('a recovered drawing can be queued', async () => {
    const draft = await storeDraft(fileStore);
    await AsyncStorage.clear();
    await store.dispatch(loadDrafts());

    await store.dispatch(enqueueDraft(draft));

    expect(await listDrafts('koala')).toMatchObject([{ id: draft.id, status: { state: 'queued' } }]);
  });

  test('a recovered photo stays private', async () => {
    await storeDraft(fileStore, { kind: 'selfie', ...PHOTO_FIELDS });
    await AsyncStorage.clear();

    expect(await store.dispatch(loadDrafts())).toMatchObject([{ kind: 'selfie', isShareable: false }]);
  });

  test('files that hold no readable picture are not recovered', async () => {
    const draft = await storeDraft(fileStore);
    await AsyncStorage.clear();
    await Promise.all([corruptFile(draft, 'artwork'), corruptFile(draft, 'thumbnail')]);

    expect(await store.dispatch(loadDrafts())).toEqual([]);
  });

  test('a file whose first write was interrupted is not recovered', async () => {
    fileStore.list = async () => ['interrupted.artwork.v1'];

    expect(await store.dispatch(loadDrafts())).toEqual([]);
  });

  test('a text post whose entry is corrupt is not recovered', async () => {
    const { id } = await storeDraft(fileStore, { kind: 'text', artwork: null });
    await AsyncStorage.setItem(`doodlecove/koala/draft-${id}/v1`, '{"id":');

    expect(await store.dispatch(loadDrafts())).toEqual([]);
  });

  test('a photo that is the only readable file is recovered, and opens', async () => {
    await storeDraft(fileStore, { ...PHOTO_FIELDS, artwork: null });
    await AsyncStorage.clear();

    const [draft] = await store.dispatch(loadDrafts());

    expect(await readDraftPicture(fileStore, draft)).toMatchObject({ photoUri: PHOTO_FIELDS.photoUri });
  });

  test('erasing an account erases the files that no entry names', async () => {
    await storeDraft(fileStore, PHOTO_FIELDS);
    await AsyncStorage.clear();

    await removeAllDrafts(fileStore, 'koala');

    expect(await fileStore.list('koala/drafts')).toEqual([]);
  });

  test('the artwork stands in for a corrupt thumbnail', async () => {
    const draft = await storeDraft(fileStore);
    await corruptFile(draft, 'thumbnail');

    expect((await readDraftPicture(fileStore, draft, 'thumbnail')).artwork).toEqual(SAMPLE_ARTWORK);
  });

  test('a drawing opens without its corrupt photo', async () => {
    const draft = await storeDraft(fileStore, PHOTO_FIELDS);
    await corruptFile(draft, 'photo');

    expect(await readDraftPicture(fileStore, draft)).toEqual({
      artwork: SAMPLE_ARTWORK,
      photoUri: null,
      isRepaired: true,
    });
  });

  test('a selfie does not open without its photo', async () => {
    const draft = await storeDraft(fileStore, { kind: 'selfie', ...PHOTO_FIELDS });
    await corruptFile(draft, 'photo');

    expect(await readDraftPicture(fileStore, draft)).toBeNull();
  });
});
