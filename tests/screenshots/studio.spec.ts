import { randomUUID } from 'node:crypto';

import { addHours, subHours } from 'date-fns';

import { getContext, makeFriends } from '@/dev/demo/actions';
import { DEMO_DRAWINGS } from '@/dev/demo/drawings';
import { createGroup } from '@/functions/src/groups/createGroup';

import { getVisibleText, pressButton, test } from '../support/browser';
import { createChild, createPendingChild } from '../support/fixtures';
import { pressPublish } from '../support/studioSteps';

import { capture, SMALL_PHONE, TABLET } from './capture';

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

async function openCreate(openApp, child, drawings, options = {}) {
  const page = await openApp(child, options);
  await storeDrafts(page, child.id, drawings);
  await pressButton(page, /^(Create|Draw while you wait)$/);
  return page;
}

for (const [suffix, options] of Object.entries({ '': {}, '-small': SMALL_PHONE, '-tablet': TABLET })) {
  test(`create${suffix}`, async ({ openApp }) => {
    const [child, friend] = await Promise.all([createChild(), createChild()]);
    await makeFriends(child, friend);
    const group = { name: 'Whale Watchers', topic: 'Ocean', description: 'Big and blue', iconId: 'whale' };
    await createGroup(await getContext(child.id), { groupId: randomUUID(), ...group });
    const page = await openCreate(
      openApp,
      child,
      [WHALE, DEMO_DRAWINGS.astronautCat, { ...DEMO_DRAWINGS.marshmallowDragon, challengeId: 'dragons' }],
      options,
    );
    await capture(page, `create${suffix}`);
    await pressButton(page, /Meet Bubbles/);
    await capture(page, `canvas${suffix}`);
    await pressButton(page, 'Next');
    await capture(page, `publish${suffix}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Close');
    await pressButton(page, 'Text post');
    await page.getByRole('textbox', { name: 'Your words' }).fill('What is a whale’s favorite game? Ask @');
    await capture(page, `text-post${suffix}`);
  });
}

test('publishing', async ({ openApp }) => {
  const page = await openCreate(openApp, await createChild(), [WHALE]);
  await pressButton(page, /Meet Bubbles/);
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Caption' }).fill('call me 5551234567');
  await pressButton(page, 'Publish');
  await capture(page, 'publish-blocked');
  await getVisibleText(page, 'That looks like a phone number').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill(WHALE.caption);
  await page.context().setOffline(true);
  await pressPublish(page);
  await capture(page, 'pending-offline');
  const upload = new Promise((resolve) => page.route('**/uploadMedia', resolve, { times: 1 }));
  await page.context().setOffline(false);
  await capture(page, 'pending-sending');
  await pressButton(page, 'Done');
  await pressButton(page, 'Create');
  await capture(page, 'create-sending');
  await pressButton(page, /Waiting to send/);
  await (await upload).continue();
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
