import { parseMentionKeys } from './mentions';

test.each([
  ['Thanks @BraveKoala42, and @SunnyFox10!', ['bravekoala42', 'sunnyfox10']],
  ['@BraveKoala42 @bravekoala42', ['bravekoala42']],
  ['@BraveKoala42’s drawing', ['bravekoala42']],
  ['BraveKoala42 @ home', []],
])('%j mentions %j', (text, keys) => {
  expect(parseMentionKeys(text)).toEqual(keys);
});
