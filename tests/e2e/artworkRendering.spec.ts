import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { ARTWORK_SIZE, artworkSchema, createEmptyArtwork, TOOL_IDS } from '@/domain/artwork/schema';
import { draftSchema } from '@/domain/drafts/schema';
import { renderArtwork } from '@/functions/src/media/renderArtwork';

import { expect, pressButton, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import { getCanvas } from '../support/studioSteps';

/** Of 255. Each cell also has to differ by more than this from the artwork without its subject. */
const MAX_MEAN_DIFFERENCE = 3;

/** The canvas is 360 pt wide here, so a screenshot of it has the server's 1080 px without resampling. */
const PIXEL_EXACT_DEVICE = { viewport: { width: 384, height: 900 }, deviceScaleFactor: 3 };

const SUBJECTS = [...TOOL_IDS, 'stickers'];
const COLUMN_COUNT = 4;
const CELL_SIZE = 240;
/** Keeps the cells clear of the canvas's rounded corners. */
const MARGIN = 60;
/** A zigzag, relative to its cell. */
const POINTS = [45, 60, 100, 190, 140, 50, 195, 180, 50, 140];

function getCell(subject) {
  const index = SUBJECTS.indexOf(subject);
  const left = MARGIN + (index % COLUMN_COUNT) * CELL_SIZE;
  const top = MARGIN + Math.floor(index / COLUMN_COUNT) * CELL_SIZE;
  return { left, top, width: CELL_SIZE, height: CELL_SIZE };
}

function buildStroke(tool, fields = {}) {
  const { left, top } = getCell(tool);
  const points = POINTS.map((offset, index) => offset + (index % 2 === 0 ? left : top));
  return { tool, color: '#5F49C4', size: 36, isMirrored: false, points, ...fields };
}

/** Only the ink that the eraser removes. */
const BASE_ARTWORK = {
  ...createEmptyArtwork(),
  strokes: [buildStroke('eraser', { tool: 'pen', color: '#FF8C42', size: 70 })],
};

const ARTWORK = artworkSchema.parse({
  ...BASE_ARTWORK,
  strokes: [...BASE_ARTWORK.strokes, ...TOOL_IDS.map((tool) => buildStroke(tool))],
  stickers: [
    {
      stickerId: 'rocket',
      x: getCell('stickers').left + 120,
      y: getCell('stickers').top + 120,
      size: 180,
      rotation: 30,
    },
  ],
});

/** Writes the index entry and the files of `services/drafts.ts` to the preview's storage. */
function storeDraft(page, ownerId) {
  const draft = draftSchema.parse({
    id: randomUUID(),
    ownerId,
    kind: 'art',
    isShareable: true,
    caption: '',
    tagText: '',
    textStyle: null,
    groupId: null,
    challengeId: null,
    status: { state: 'editing' },
    postId: randomUUID(),
    updatedAt: Date.now(),
  });
  return page.evaluate(
    async ([draft, artwork]) => {
      localStorage.setItem(`doodlecove/${draft.ownerId}/draft-${draft.id}/v1`, JSON.stringify(draft));
      const files = await caches.open('files');
      for (const name of ['artwork', 'thumbnail']) {
        await files.put(`${draft.ownerId}/drafts/${draft.id}.${name}.v1`, Response.json(artwork));
      }
    },
    [draft, ARTWORK],
  );
}

async function getMeanDifference(images, cell) {
  const [first, second] = await Promise.all(
    images.map((image) =>
      sharp(image).resize(ARTWORK_SIZE, ARTWORK_SIZE).extract(cell).removeAlpha().raw().toBuffer(),
    ),
  );
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
}

test('e2e artwork: the server’s image matches the canvas for each brush, the eraser and stickers', async ({
  openApp,
}) => {
  const child = await createChild();
  const page = await openApp(child, PIXEL_EXACT_DEVICE);
  await page.getByRole('button', { name: 'Create', exact: true }).waitFor();
  await storeDraft(page, child.id);
  await page.reload();
  await pressButton(page, 'Create');
  await pressButton(page, 'Drawing draft');
  const [expected, base] = await Promise.all([
    renderArtwork(ARTWORK, null),
    renderArtwork(BASE_ARTWORK, null),
  ]);

  // Repeated until the sticker's image has loaded.
  await expect(async () => {
    const screenshot = await getCanvas(page).screenshot();
    for (const subject of SUBJECTS) {
      const cell = getCell(subject);
      expect(await getMeanDifference([screenshot, expected.full], cell), subject).toBeLessThan(
        MAX_MEAN_DIFFERENCE,
      );
      expect(await getMeanDifference([screenshot, base.full], cell), subject).toBeGreaterThan(
        MAX_MEAN_DIFFERENCE,
      );
    }
  }).toPass({ timeout: 20_000 });
});
