import { parseTags } from './tags';

test.each([
  ['#Space, café', ['space', 'cafe']],
  ['#cats#dogs', ['cats', 'dogs']],
  ['  art;\nfun  ', ['art', 'fun']],
  ['＃ＡＲＴ', ['art']],
  ['mom’s', ['moms']],
  ['Art #art ART', ['art']],
  ['# 🎨 !!', []],
])('%j becomes %j', (text, tags) => {
  expect(parseTags(text)).toEqual(tags);
});
