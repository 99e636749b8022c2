import { createFakeMediaStore } from '@/dev/fakes/createFakeMediaStore';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createEmptyArtwork } from '@/domain/artwork/schema';
import { createMediaStore } from '@/services/mediaStore';

import { FUNCTIONS_URL, getIdToken } from '../support/callServer';
import { createChild, TINY_ARTWORK } from '../support/fixtures';

import { expectRefusal } from './helpers';
import { buildUpload } from './mediaHelpers';

async function createServerStore() {
  const idToken = await getIdToken((await createChild()).id);
  return createMediaStore(FUNCTIONS_URL, async () => idToken);
}

describe.each([
  ['the fake MediaStore', async () => createFakeMediaStore(createMemoryFileStore())],
  ['the server’s MediaStore', createServerStore],
])('%s', (_name, createStore) => {
  let store;
  beforeAll(async () => {
    store = await createStore();
  });

  /** Loads a picture as expo-image does, and rejects when there is none. */
  async function loadImage(url) {
    const { uri, headers } = await store.get(url);
    const response = await fetch(uri, { headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`Status ${response.status} for ${url}.`);
    return { type: response.headers.get('content-type'), bytes };
  }

  test('serves an upload as an image', async () => {
    const url = await store.upload(buildUpload());

    expect((await loadImage(url)).type).toMatch(/^image\//);
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await store.upload(buildUpload(), onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('keeps the first upload of a post id', async () => {
    const upload = buildUpload();
    const url = await store.upload(upload);
    const firstImage = await loadImage(url);

    const artwork = { ...TINY_ARTWORK, background: { color: '#112233' } };
    expect(await store.upload({ ...upload, artwork })).toBe(url);

    expect(await loadImage(url)).toEqual(firstImage);
  });

  test('refuses an empty artwork', async () => {
    await expectRefusal(store.upload(buildUpload({ artwork: createEmptyArtwork() })), 'artworkInvalid');
  });

  test('serves nothing after a removal', async () => {
    const url = await store.upload(buildUpload());

    await store.remove(url);

    await expect(loadImage(url)).rejects.toThrow();
  });

  test('accepts a repeated removal', async () => {
    const url = await store.upload(buildUpload());
    await store.remove(url);

    await expect(store.remove(url)).resolves.toBeUndefined();
  });
});
