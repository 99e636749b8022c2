import { getPictureLabel, getPictureModulePath, PICTURE_IDS, STICKER_IDS } from '.';

test('every picture id resolves to a file', () => {
  const paths = PICTURE_IDS.map((id) => require.resolve(getPictureModulePath(id)));

  expect(new Set(paths).size).toBe(PICTURE_IDS.length);
});

test('the catalogue offers at least 200 stickers', () => {
  expect(STICKER_IDS.length).toBeGreaterThanOrEqual(200);
});

test('a label spells the id as words', () => {
  expect(getPictureLabel('polarBear')).toBe('polar bear');
});
