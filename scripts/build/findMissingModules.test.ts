import { findMissingModules } from './findMissingModules';

test.each(['require("node:fs")', 'require("sharp")', 'require.resolve("@vladmandic/human/models")'])(
  '%s needs nothing more',
  (code) => {
    expect(findMissingModules(code, ['sharp', '@vladmandic/human'])).toEqual([]);
  },
);

test.each([
  ['require("zod")', 'zod'],
  ['import("@vladmandic/face-api")', '@vladmandic/face-api'],
  ['require.resolve("../../assets/ollo.webp")', '../../assets/ollo.webp'],
])('%s is reported', (code, expectedSpecifier) => {
  expect(findMissingModules(code, ['sharp', '@vladmandic/human'])).toEqual([expectedSpecifier]);
});
