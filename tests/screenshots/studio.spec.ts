import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';

import { getContext, makeFriends } from '@/dev/demo/actions';
import { DEMO_DRAWINGS } from '@/dev/demo/drawings';
import { createGroup } from '@/functions/src/groups/createGroup';

import { getVisibleText, pressButton, test } from '../support/browser';
import { createChild, createPendingChild } from '../support/fixtures';
import { drawStroke, pressPublish } from '../support/studioSteps';

import { capture, captureLayouts } from './capture';

const WHALE = { ...DEMO_DRAWINGS.rainbowWhale, caption: 'Meet Bubbles!' };

/** Writes drafts where the preview keeps them, newest first, and reloads the app. */
async function storeDrafts(page, ownerId, drawings) {
  const entries = drawings.map(({ artwork, caption, tags, ...fields }, index) => ({
    artwork,
    draft: {
      ...{ id: randomUUID(), postId: randomUUID(), ownerId, kind: 'art', isShareable: true },
      ...{ caption, tagText: `#${tags[0]} `, textStyle: null, groupId: null, challengeId: null },
      status: { state: 'editing' },
      updatedAt: subHours(Date.now(), index * 9).getTime(),
      ...fields,
    },
  }));
  await page.getByRole('button', { name: /^(Create|Draw while you wait)$/ }).waitFor();
  await page.evaluate(async (storedEntries) => {
    const files = await caches.open('files');
    for (const { artwork, draft } of storedEntries) {
      localStorage.setItem(`doodlecove/${draft.ownerId}/draft-${draft.id}/v1`, JSON.stringify(draft));
      for (const name of ['artwork', 'thumbnail'])
        await files.put(`${draft.ownerId}/drafts/${draft.id}.${name}.v1`, Response.json(artwork));
    }
  }, entries);
  await page.reload();
}

async function openCreate(openApp, child, drawings) {
  const page = await openApp(child);
  await storeDrafts(page, child.id, drawings);
  await pressButton(page, /^(Create|Draw while you wait)$/);
  return page;
}

async function openWhale(openApp) {
  const page = await openCreate(openApp, await createChild(), [WHALE]);
  await pressButton(page, /Meet Bubbles/);
  return page;
}

function closeSheet(page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

test('create', async ({ openApp }) => {
  const [child, friend] = await Promise.all([createChild(), createChild()]);
  await makeFriends(child, friend);
  const group = { name: 'Whale Watchers', topic: 'Ocean', description: 'Big and blue', iconId: 'whale' };
  await createGroup(await getContext(child.id), { groupId: randomUUID(), ...group });
  const page = await openCreate(openApp, child, [
    WHALE,
    DEMO_DRAWINGS.astronautCat,
    { ...DEMO_DRAWINGS.marshmallowDragon, challengeId: 'dragons' },
  ]);
  await captureLayouts(page, 'create');
  await pressButton(page, /Meet Bubbles/);
  await captureLayouts(page, 'canvas');
  await pressButton(page, 'Next');
  await captureLayouts(page, 'publish');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await pressButton(page, 'Text post');
  const textField = page.getByRole('textbox', { name: 'Your words' });
  await textField.fill('What is a whale’s favorite game? Ask @');
  await captureLayouts(page, 'text-post');
  await textField.fill('Whales sing the longest songs in the sea! '.repeat(7));
  await capture(page, 'text-post-too-long');
});

test('canvas sheets', async ({ openApp }) => {
  const page = await openCreate(openApp, await createChild(), []);
  await pressButton(page, 'Art canvas');
  await capture(page, 'canvas-blank');
  for (const [label, name] of Object.entries({ 'More colors': 'colors', GIFs: 'gifs', Paper: 'paper' })) {
    await pressButton(page, label);
    await capture(page, `canvas-${name}`);
    await closeSheet(page);
  }
  await pressButton(page, 'Stickers');
  await captureLayouts(page, 'canvas-stickers');
  await page.getByRole('textbox', { name: 'Search stickers' }).fill('xyzzy');
  await capture(page, 'canvas-stickers-empty');
  await pressButton(page, 'Show all stickers');
  await pressButton(page, 'koala');
  await capture(page, 'canvas-selection');
});

test('full storage', async ({ openApp }) => {
  const page = await openWhale(openApp);
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new DOMException('The disk is full.', 'QuotaExceededError'));
  });
  await drawStroke(page, [[0.1, 0.1]]);
  await capture(page, 'canvas-storage-full');
  await pressButton(page, 'Close');
  await capture(page, 'canvas-leave-unsaved');
});

test('corrupt storage', async ({ openApp }) => {
  const page = await openCreate(openApp, await createChild(), [
    { ...WHALE, status: 'corrupt' },
    { ...DEMO_DRAWINGS.astronautCat, caption: 'Space cat', artwork: 'corrupt' },
  ]);
  await getVisibleText(page, 'This draft won’t open').scrollIntoViewIfNeeded();
  await capture(page, 'create-corrupt-drafts');
  await pressButton(page, /Space cat/);
  await capture(page, 'canvas-unreadable');
});

test('publishing', async ({ openApp }) => {
  const page = await openWhale(openApp);
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Caption' }).fill('call me 5551234567');
  await pressButton(page, 'Publish');
  await capture(page, 'publish-blocked');
  await page.getByRole('textbox', { name: 'Caption' }).fill(WHALE.caption);
  await page.context().setOffline(true);
  await pressPublish(page);
  await getVisibleText(page, 'That looks like a phone number').waitFor({ state: 'hidden' });
  await captureLayouts(page, 'pending-offline');
  const upload = new Promise((resolve) => page.route('**/uploadMedia', resolve, { times: 1 }));
  await page.context().setOffline(false);
  await capture(page, 'pending-sending');
  await pressButton(page, 'Done');
  await pressButton(page, 'Create');
  await capture(page, 'create-sending');
  await pressButton(page, /Waiting to send/);
  await page.route('**/uploadMedia', (route) => route.abort());
  await (await upload).abort();
  await capture(page, 'pending-retrying');
  await page.unroute('**/uploadMedia');
  await getVisibleText(page, 'Being checked').waitFor();
  await capture(page, 'pending-picture');
});

test('refusal', async ({ openApp }) => {
  const status = { state: 'refused', reason: 'alreadyEntered', isSeen: false };
  const page = await openCreate(openApp, await createChild(), [{ ...WHALE, challengeId: 'whales', status }]);
  await capture(page, 'create-refused');
  await pressButton(page, /Not sent/);
  await capture(page, 'publish-refused');
  await pressButton(page, 'Keep working on it');
  await pressButton(page, 'Next');
  await capture(page, 'publish-challenge');
});

test('muted', async ({ openApp }) => {
  const child = await createChild({ status: 'muted', mutedUntil: addHours(Date.now(), 30) });
  const page = await openCreate(openApp, child, [WHALE]);
  await capture(page, 'create-muted');
  await pressButton(page, 'Delete drawing draft');
  await capture(page, 'draft-delete');
  await pressButton(page, 'Keep it');
  await pressButton(page, /Meet Bubbles/);
  await pressButton(page, 'Done');
  await capture(page, 'publish-muted');
});

test('waiting for consent', async ({ openApp }) => {
  await capture(await openCreate(openApp, await createPendingChild(), []), 'create-consent-wait');
});

test('creator', async ({ openApp }) => {
  const page = await openApp('creator');
  await pressButton(page, 'Create');
  await capture(page, 'create-creator');
});
