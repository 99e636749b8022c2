import {
  addGif,
  addSticker,
  findItemAt,
  getCornerDragChange,
  listItems,
  replaceItem,
  transformItem,
} from './items';
import { createEmptyArtwork } from './schema';

const KOALA = { stickerId: 'koala', x: 500, y: 500, size: 200, rotation: 0 };
const ARTWORK = { ...createEmptyArtwork(), stickers: [KOALA] };

function applyChange(change) {
  return replaceItem(ARTWORK, transformItem(listItems(ARTWORK)[0], change));
}

test('a second sticker does not hide the first', () => {
  const artwork = addSticker(addSticker(createEmptyArtwork(), 'koala'), 'panda');

  expect(findItemAt(artwork, { x: 540, y: 540 }).placement.stickerId).toBe('koala');
});

test('a seventh GIF is not added', () => {
  const artwork = Array(7).fill('wow').reduce(addGif, createEmptyArtwork());

  expect(artwork.gifs).toHaveLength(6);
});

test('findItemAt prefers the item on top', () => {
  const artwork = { ...ARTWORK, stickers: [KOALA, { ...KOALA, stickerId: 'panda' }] };

  expect(findItemAt(artwork, { x: 500, y: 500 }).index).toBe(1);
});

test('findItemAt ignores the empty corner of an image', () => {
  expect(findItemAt(ARTWORK, { x: 590, y: 590 })).toBeUndefined();
});

test('an item cannot leave the canvas', () => {
  expect(applyChange({ x: 5000, y: -5000 }).stickers[0]).toMatchObject({ x: 1080, y: 0 });
});

test('an item cannot outgrow its limit', () => {
  expect(applyChange({ scale: 100 }).stickers[0].size).toBe(900);
});

test('rotation wraps past half a turn', () => {
  expect(applyChange({ rotation: 270.2 }).stickers[0].rotation).toBe(-90);
});

test('dragging the corner outward enlarges the item', () => {
  const change = getCornerDragChange(KOALA, { x: 100, y: 100 });

  expect(applyChange(change).stickers[0]).toMatchObject({ size: 400, rotation: 0 });
});

test('dragging the corner around the center rotates the item', () => {
  const change = getCornerDragChange(KOALA, { x: -200, y: 0 });

  expect(applyChange(change).stickers[0]).toMatchObject({ size: 200, rotation: 90 });
});

test('an item that has not moved leaves the artwork identical', () => {
  expect(applyChange({ x: 0.2 })).toBe(ARTWORK);
});
