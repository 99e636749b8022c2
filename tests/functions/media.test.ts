import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { subHours } from 'date-fns';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { decidePost } from '@/dev/demo/actions';
import { createEmptyArtwork } from '@/domain/artwork/schema';
import { MAX_UPLOAD_BYTES } from '@/domain/posts/media';
import { accounts } from '@/functions/src/accounts/collections';
import { purgeUnattachedUploads } from '@/functions/src/media/mediaEndpoints';
import { findRendition, media } from '@/functions/src/media/mediaRecords';
import { storeUpload } from '@/functions/src/media/storeUpload';

import { expectRefusal } from './helpers';
import { readPhoto } from '../fixtures/photos';
import { FUNCTIONS_URL, getAuthHeaders, getIdToken } from '../support/callServer';
import {
  createChild,
  createModerator,
  createPendingChild,
  createPendingDrawing,
  createPublishedDrawing,
  createTextPost,
  TINY_ARTWORK,
} from '../support/fixtures';

// Only in this process: uploads over HTTP run the real face model.
jest.mock('@/functions/src/media/countFaces', () => ({ countFaces: async () => 0 }));

let child;
let stranger;

beforeAll(async () => {
  [child, stranger] = await Promise.all([createChild(), createChild()]);
});

function buildUpload(fields = {}) {
  return { postId: randomUUID(), kind: 'art', artwork: TINY_ARTWORK, photoBase64: null, ...fields };
}

function buildPhotoFields(photo, kind = 'art') {
  return {
    kind,
    artwork: { ...createEmptyArtwork(), hasPhoto: true },
    photoBase64: photo.toString('base64'),
  };
}

async function sendRequest(account, method, path, body) {
  const headers = {
    ...getAuthHeaders(account && (await getIdToken(account.id))),
    'Content-Type': 'application/json',
  };
  return fetch(`${FUNCTIONS_URL}/${path}`, { method, headers, body: body && JSON.stringify(body) });
}

async function postUpload(account, fields = {}) {
  return (await sendRequest(account, 'POST', 'uploadMedia', buildUpload(fields))).json();
}

/** Stores an upload in this process, and returns its id. */
async function createUpload(account, fields = {}, now = Date.now()) {
  const upload = buildUpload(fields);
  await storeUpload({ account, now }, upload);
  return upload.postId;
}

describe('uploadMedia', () => {
  test('stores a drawing that its owner gets back as a 1080 px WebP image', async () => {
    const { url } = await postUpload(child);

    const response = await sendRequest(child, 'GET', `${url}?rendition=full`);

    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width: 1080, height: 1080 });
  });

  test.each([
    [
      'a malformed artwork',
      { artwork: { ...TINY_ARTWORK, background: { color: '"/><image' } } },
      'artworkInvalid',
    ],
    ['an empty artwork', { artwork: createEmptyArtwork() }, 'artworkInvalid'],
    ['a selfie without a photo', { kind: 'selfie' }, 'artworkInvalid'],
    ['a photo that is not an image', buildPhotoFields(Buffer.from('Hello')), 'photoInvalid'],
    ['an oversized body', { photoBase64: 'A'.repeat(MAX_UPLOAD_BYTES) }, 'artworkTooLarge'],
    ['a background with a face', buildPhotoFields(readPhoto('one-face')), 'backgroundHasFace'],
  ])('refuses %s', async (_description, fields, code) => {
    expect(await postUpload(child, fields)).toMatchObject({ code });
  });

  test('refuses a selfie with two faces', async () => {
    const account = await createChild({ hasSelfieConsent: true });
    // Padded, because the server's square crop would cut both faces out of the wide fixture.
    const photo = await sharp(readPhoto('two-faces')).resize(1080, 1080, { fit: 'contain' }).toBuffer();

    const response = await postUpload(account, buildPhotoFields(photo, 'selfie'));

    expect(response).toMatchObject({ code: 'selfieHasSeveralFaces' });
  });

  test('refuses a signed-out client', async () => {
    expect(await postUpload(null)).toMatchObject({ code: 'sessionEnded' });
  });

  test('refuses a pending child', async () => {
    expect(await postUpload(await createPendingChild())).toMatchObject({ code: 'forbidden' });
  });

  test.each([
    ['art', { toggles: { posting: false } }, 'postingOff'],
    ['art', { status: 'muted' }, 'muted'],
    ['selfie', { hasSelfieConsent: false }, 'selfieFormMissing'],
    ['selfie', { hasSelfieConsent: true, toggles: { filters: false } }, 'filtersOff'],
  ])('refuses the kind %s from a child with %j', async (kind, overrides, code) => {
    await expectRefusal(createUpload(await createChild(overrides), { kind }), code);
  });

  test('keeps the first image when an upload is repeated', async () => {
    const postId = await createUpload(child);
    const firstImage = await findRendition(postId, 'feed');

    const response = await postUpload(child, {
      postId,
      artwork: { ...TINY_ARTWORK, background: { color: '#000000' } },
    });

    expect(response).toEqual({ url: `serveMedia/${postId}` });
    expect(await findRendition(postId, 'feed')).toEqual(firstImage);
  });

  test('refuses the id of another user’s upload', async () => {
    await expectRefusal(createUpload(stranger, { postId: await createUpload(child) }), 'forbidden');
  });

  test('refuses the id of a published text post', async () => {
    await expectRefusal(createUpload(child, { postId: await createTextPost(child) }), 'forbidden');
  });

  test('strips a photo’s metadata', async () => {
    const photo = await sharp(readPhoto('no-face-coffee'))
      .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .toBuffer();

    const postId = await createUpload(child, buildPhotoFields(photo));

    expect(await sharp(await findRendition(postId, 'full')).metadata()).not.toHaveProperty('exif');
  });

  test('flags a QR code for the moderator', async () => {
    const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
    prepareZXingModule({ overrides: { wasmBinary } });
    const { svg } = await writeBarcode('https://chat.example', { format: 'QRCode' });
    const photo = await sharp(Buffer.from(svg), { density: 600 }).png().toBuffer();

    const postId = await createUpload(child, buildPhotoFields(photo));

    expect((await media.get(postId)).hasQrCode).toBe(true);
  });
});

describe('serveMedia', () => {
  let pendingId;
  let publishedId;

  beforeAll(async () => {
    [pendingId, publishedId] = await Promise.all([
      createPendingDrawing(child),
      createPublishedDrawing(child),
    ]);
  });

  async function getStatus(account, mediaId) {
    return (await sendRequest(account, 'GET', `serveMedia/${mediaId}`)).status;
  }

  test('serves a pending image to its author', async () => {
    expect(await getStatus(child, pendingId)).toBe(200);
  });

  test('serves a pending image to a moderator', async () => {
    expect(await getStatus(await createModerator(), pendingId)).toBe(200);
  });

  test('hides a pending image from another child', async () => {
    expect(await getStatus(stranger, pendingId)).toBe(404);
  });

  test('hides an unattached upload from another child', async () => {
    expect(await getStatus(stranger, await createUpload(child))).toBe(404);
  });

  test('hides a rejected image from another child', async () => {
    const postId = await createPendingDrawing(child);
    await decidePost(await createModerator(), postId, { outcome: 'rejected', reason: 'unkind' });

    expect(await getStatus(stranger, postId)).toBe(404);
  });

  test('serves a published image to another child', async () => {
    expect(await getStatus(stranger, publishedId)).toBe(200);
  });

  test('hides a Group’s image from a child outside the Group', async () => {
    expect(await getStatus(stranger, await createPublishedDrawing(child, { groupId: randomUUID() }))).toBe(
      404,
    );
  });

  test('hides a published image from a child whom its author blocked', async () => {
    expect(await getStatus(await createChild({ hiddenUserIds: [child.id] }), publishedId)).toBe(404);
  });

  test('refuses a signed-out client', async () => {
    expect(await getStatus(null, publishedId)).toBe(401);
  });

  test('refuses a token from before a ban', async () => {
    const { id } = await createChild();
    const headers = getAuthHeaders(await getIdToken(id));
    await accounts.doc(id).update({ status: 'banned' });

    expect((await fetch(`${FUNCTIONS_URL}/serveMedia/${publishedId}`, { headers })).status).toBe(403);
  });
});

describe('deleteMedia', () => {
  async function deleteUpload(account, mediaId) {
    return (await sendRequest(account, 'DELETE', `deleteMedia/${mediaId}`)).status;
  }

  test('erases the caller’s upload', async () => {
    const mediaId = await createUpload(child);

    await deleteUpload(child, mediaId);

    expect(await media.find(mediaId)).toBeNull();
    expect(await findRendition(mediaId, 'full')).toBeNull();
  });

  test('succeeds for an upload that is already gone', async () => {
    expect(await deleteUpload(child, randomUUID())).toBe(204);
  });

  test('refuses another user’s upload', async () => {
    expect(await deleteUpload(stranger, await createUpload(child))).toBe(403);
  });

  test('refuses an upload that a post uses', async () => {
    expect(await deleteUpload(child, await createPendingDrawing(child))).toBe(403);
  });
});

describe('the purge job', () => {
  test.each([
    [23, true],
    [25, false],
  ])('after %i hours, presence of an unattached upload is %s', async (hourCount, isPresent) => {
    const mediaId = await createUpload(child, {}, subHours(Date.now(), hourCount).getTime());

    await purgeUnattachedUploads(Date.now());

    expect((await findRendition(mediaId, 'feed')) !== null).toBe(isPresent);
  });

  test('keeps an expired upload that a post uses', async () => {
    const postId = await createPendingDrawing(child);
    await media.doc(postId).update({ expiresAt: new Date(0) });

    await purgeUnattachedUploads(Date.now());

    expect(await findRendition(postId, 'feed')).not.toBeNull();
  });
});
