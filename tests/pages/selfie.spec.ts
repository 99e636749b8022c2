import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { COVERED_ZONES, getInitialManualPose } from '@/domain/selfie/filterPose';
import { SELFIE_FILTERS } from '@/domain/selfie/filters';
import { selfiePageMessageSchema } from '@/domain/selfie/messages';
import { countFaces } from '@/functions/src/media/countFaces';
import { buildSelfiePage } from '@/scripts/build/buildSelfiePage';
import { composePhoto, readPhoto } from '@/tests/fixtures/photos';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src 'self' data: blob:; font-src 'self'; connect-src data: blob:";
const PAGE_URL = 'http://localhost/selfie.html';
const PHOTO_SIZE = 1080;
const CENTERED_HEAD = { left: 240, top: 240, size: 600 };
/** Out of 255: the noise that JPEG compression adds beside a black or white edge. */
const JPEG_TOLERANCE = 24;

let html;

test.use({ viewport: { width: 360, height: 360 }, hasTouch: true });

test.beforeAll(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'selfie-'));
  await buildSelfiePage(outputDirectory);
  html = await readFile(path.join(outputDirectory, 'selfie.html'), 'utf8');
  await rm(outputDirectory, { recursive: true });
});

/** Opens the page as the browser preview does: in a sandboxed frame, under the server's policy. */
async function openStage(page, policy = CONTENT_SECURITY_POLICY) {
  await page.route(PAGE_URL, (route) =>
    route.fulfill({ body: html, contentType: 'text/html', headers: { 'Content-Security-Policy': policy } }),
  );
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
  });
  await page.setContent(`
    <script>replies = []; onmessage = (event) => replies.push(event.data)</script>
    <iframe sandbox="allow-scripts" src="${PAGE_URL}" style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"></iframe>`);

  const send = (message) =>
    page.evaluate((data) => frames[0].postMessage(data, '*'), JSON.stringify(message));
  const receive = async () => {
    const reply = await page.waitForFunction(() => replies.shift());
    return selfiePageMessageSchema.parse(JSON.parse(await reply.jsonValue()));
  };
  await receive();

  const setPhoto = async (photo) => {
    await send({ type: 'setPhoto', photoUri: `data:image/jpeg;base64,${photo.toString('base64')}` });
    return receive();
  };
  const exportPhoto = async (filterId = 'royalPig') => {
    await send({ type: 'selectFilter', filterId });
    await send({ type: 'export' });
    return receive();
  };
  const exportEachFilter = async () => {
    const photos = {};
    for (const { id } of SELFIE_FILTERS) photos[id] = decodePhoto(await exportPhoto(id));
    return photos;
  };
  return { setPhoto, exportPhoto, exportEachFilter };
}

function decodePhoto({ photoUri }) {
  return Buffer.from(photoUri.split(',')[1], 'base64');
}

async function dragFinger(page, from, to) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [to] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Rotates clockwise about the center and keeps the size. */
async function rotatePhoto(photo, degrees) {
  const { data, info } = await sharp(photo).rotate(degrees).toBuffer({ resolveWithObject: true });
  const margin = Math.round((info.width - PHOTO_SIZE) / 2);
  return sharp(data).extract({ left: margin, top: margin, width: PHOTO_SIZE, height: PHOTO_SIZE }).toBuffer();
}

/** Returns the median luminance of the 16 px square around the point. */
async function readLuminance(photo, { x, y }) {
  const region = { left: x - 8, top: y - 8, width: 16, height: 16 };
  const pixels = await sharp(photo).extract(region).grayscale().raw().toBuffer();
  return pixels.sort()[pixels.length / 2];
}

function createPlainPhoto(background) {
  return sharp({ create: { width: PHOTO_SIZE, height: PHOTO_SIZE, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Returns the largest luminance difference between two photos within `region`. */
async function getMaxDifference(first, second, region) {
  const [firstPixels, secondPixels] = await Promise.all(
    [first, second].map((photo) => sharp(photo).extract(region).grayscale().raw().toBuffer()),
  );
  return firstPixels.reduce((max, value, index) => Math.max(max, Math.abs(value - secondPixels[index])), 0);
}

test('previews every filter on a photo with one face', async ({ page }) => {
  const stage = await openStage(page);

  const { faceCount, previews } = await stage.setPhoto(readPhoto('one-face'));

  expect(faceCount).toBe(1);
  expect(new Set(previews.map(({ uri }) => uri)).size).toBe(12);
});

test('makes no request after its own', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  const stage = await openStage(page);

  await stage.setPhoto(readPhoto('one-face'));

  expect(requestUrls.filter((url) => !url.startsWith('data:'))).toEqual([PAGE_URL]);
});

test('counts a small face in the background', async ({ page }) => {
  const stage = await openStage(page);

  const reply = await stage.setPhoto(await composePhoto('one-face', [{ left: 900, top: 120, size: 90 }]));

  expect(reply).toEqual({ type: 'analyzed', faceCount: 2, previews: [] });
});

test('refuses to export a photo with several faces', async ({ page }) => {
  const stage = await openStage(page);
  await stage.setPhoto(await composePhoto('one-face', [{ left: 700, top: 60, size: 300 }]));

  expect(await stage.exportPhoto()).toEqual({ type: 'failed', request: 'export' });
});

test('reports an unreadable photo', async ({ page }) => {
  const stage = await openStage(page);

  expect(await stage.setPhoto(Buffer.from('not a photo'))).toEqual({ type: 'failed', request: 'setPhoto' });
});

test('offers a manually positioned filter when WebAssembly is unavailable', async ({ page }) => {
  const stage = await openStage(page, CONTENT_SECURITY_POLICY.replace("'wasm-unsafe-eval'", ''));

  const { faceCount } = await stage.setPhoto(readPhoto('one-face'));

  expect(faceCount).toBeNull();
  expect(await stage.exportPhoto()).toMatchObject({ type: 'exported', isAnchored: false });
});

test('keeps an anchored filter on the face during a drag', async ({ page }) => {
  const stage = await openStage(page);
  await stage.setPhoto(readPhoto('one-face'));
  const { photoUri } = await stage.exportPhoto();

  await dragFinger(page, { x: 160, y: 80 }, { x: 300, y: 300 });

  expect(await stage.exportPhoto()).toEqual({ type: 'exported', photoUri, isAnchored: true });
});

test('moves the filter with a drag when no face is found', async ({ page }) => {
  const stage = await openStage(page);
  await stage.setPhoto(await createPlainPhoto('black'));

  await dragFinger(page, { x: 180, y: 180 }, { x: 80, y: 280 });

  const photo = decodePhoto(await stage.exportPhoto());
  expect(await readLuminance(photo, { x: 240, y: 880 })).toBeGreaterThan(100);
  expect(await readLuminance(photo, { x: 540, y: 580 })).toBeLessThan(JPEG_TOLERANCE);
});

test('every filter is opaque over the eye and nose zones', async ({ page }) => {
  const stage = await openStage(page);
  await stage.setPhoto(await createPlainPhoto('black'));
  const onBlack = await stage.exportEachFilter();
  await stage.setPhoto(await createPlainPhoto('white'));
  const onWhite = await stage.exportEachFilter();

  const { x, y, scale } = getInitialManualPose(PHOTO_SIZE);
  for (const [zoneName, { halfWidth, top, bottom }] of Object.entries(COVERED_ZONES)) {
    const region = {
      left: Math.round(x - halfWidth * scale),
      top: Math.round(y + top * scale),
      width: Math.round(2 * halfWidth * scale),
      height: Math.round((bottom - top) * scale),
    };
    for (const { id } of SELFIE_FILTERS) {
      const difference = await getMaxDifference(onBlack[id], onWhite[id], region);
      expect.soft(difference, `${id} over the ${zoneName}`).toBeLessThan(JPEG_TOLERANCE);
    }
  }
});

for (const degrees of [-35, 90]) {
  test(`puts each fried egg on an eye of a face tilted by ${degrees} degrees`, async ({ page }) => {
    const stage = await openStage(page);
    await stage.setPhoto(await rotatePhoto(await composePhoto('no-face-rocket', [CENTERED_HEAD]), degrees));

    const upright = await rotatePhoto(decodePhoto(await stage.exportPhoto('breakfast')), -degrees);

    // The pupils are at these points, and their luminance is below 100.
    expect(await readLuminance(upright, { x: 475, y: 513 })).toBeGreaterThan(170);
    expect(await readLuminance(upright, { x: 606, y: 520 })).toBeGreaterThan(170);
  });
}

test('the server counts at most one face in each filtered selfie', async ({ page }) => {
  test.slow();
  const stage = await openStage(page);
  await stage.setPhoto(await composePhoto('no-face-coffee', [CENTERED_HEAD]));

  for (const [filterId, photo] of Object.entries(await stage.exportEachFilter())) {
    expect.soft(await countFaces(photo), filterId).toBeLessThan(2);
  }
});
