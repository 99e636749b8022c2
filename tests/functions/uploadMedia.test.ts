import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { createEmptyArtwork } from '@/domain/artwork/schema';
import { MAX_UPLOAD_BYTES } from '@/domain/posts/media';
import { findRendition, media } from '@/functions/src/media/mediaRecords';

import { readPhoto } from '../fixtures/photos';
import { FUNCTIONS_URL, getAuthHeaders, getIdToken } from '../support/callServer';
import { createChild, createPendingChild, createTextPost, TINY_ARTWORK } from '../support/fixtures';

import { expectRefusal } from './helpers';
import { buildUpload, createUpload, sendRequest } from './mediaHelpers';

// Only in this process: uploads over HTTP run the real face model.
jest.mock('@/functions/src/media/countFaces', () => ({ countFaces: async () => 0 }));

let child;
let stranger;

beforeAll(async () => {
  [child, stranger] = await Promise.all([createChild(), createChild()]);
});

function buildPhotoFields(photo, kind = 'art') {
  return {
    kind,
    artwork: { ...createEmptyArtwork(), hasPhoto: true },
    photoBase64: photo.toString('base64'),
  };
}

async function postUpload(account, fields = {}) {
  return (await sendRequest(account, 'POST', 'uploadMedia', buildUpload(fields))).json();
}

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

describe('malformed input', () => {
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 15, endOnFailure: true };
  let headers;

  beforeAll(async () => {
    headers = { ...getAuthHeaders(await getIdToken(stranger.id)), 'Content-Type': 'application/json' };
  });

  async function getRefusalCode(body, extraHeaders = {}, method = 'POST') {
    const response = await fetch(`${FUNCTIONS_URL}/uploadMedia`, {
      method,
      headers: { ...headers, ...extraHeaders },
      body,
    });
    return (await response.json()).code;
  }

  function expectCode(expectedCode, arbitrary, sendValue) {
    return fc.assert(
      fc.asyncProperty(arbitrary, async (value) => expect(await sendValue(value)).toBe(expectedCode)),
      PROPERTY_OPTIONS,
    );
  }

  test('any bytes that are not sent as JSON are artworkInvalid', async () => {
    const contentTypes = fc.constantFrom('application/octet-stream', 'text/plain', 'image/jpeg');

    await expectCode('artworkInvalid', fc.tuple(fc.uint8Array(), contentTypes), ([bytes, contentType]) =>
      getRefusalCode(bytes, { 'Content-Type': contentType }),
    );
  });

  test('any other JSON document is artworkInvalid', async () => {
    const documents = fc.oneof(fc.array(fc.jsonValue()), fc.dictionary(fc.string(), fc.jsonValue()));

    await expectCode('artworkInvalid', documents, (document) => getRefusalCode(JSON.stringify(document)));
  });

  test('any other value of a field is artworkInvalid', async () => {
    const fieldNames = fc.constantFrom('postId', 'kind', 'artwork');
    const values = fc.oneof(fc.jsonValue(), fc.constantFrom('../accounts/koala', '__id__', 'a'.repeat(2000)));

    await expectCode('artworkInvalid', fc.tuple(fieldNames, values), ([name, value]) =>
      getRefusalCode(JSON.stringify(buildUpload({ [name]: value }))),
    );
  });

  test('any bytes after a JPEG signature are photoInvalid', async () => {
    const photos = fc.uint8Array().map((bytes) => Buffer.from([0xff, 0xd8, 0xff, ...bytes]));

    await expectCode('photoInvalid', photos, (photo) =>
      getRefusalCode(JSON.stringify(buildUpload(buildPhotoFields(photo)))),
    );
  });

  test('any other Authorization header is sessionEnded', async () => {
    const tokens = fc.oneof(
      fc.string(),
      fc.array(fc.base64String()).map((parts) => parts.join('.')),
    );

    await expectCode('sessionEnded', tokens, (token) =>
      getRefusalCode(JSON.stringify(buildUpload()), { Authorization: `Bearer ${token}` }),
    );
  });

  // The platform's body parser answers before the function runs, so the reply has no code.
  test('truncated JSON gets status 400', async () => {
    const response = await fetch(`${FUNCTIONS_URL}/uploadMedia`, {
      method: 'POST',
      headers,
      body: '{"postId":',
    });

    expect(response.status).toBe(400);
  });

  test('a compressed body is measured after decompression', async () => {
    const body = gzipSync(JSON.stringify(buildUpload({ photoBase64: 'A'.repeat(MAX_UPLOAD_BYTES) })));

    expect(await getRefusalCode(body, { 'Content-Encoding': 'gzip' })).toBe('artworkTooLarge');
  });

  test('a method other than POST is invalidRequest', async () => {
    expect(await getRefusalCode(undefined, {}, 'GET')).toBe('invalidRequest');
  });
});
