import { parseCaptionTags, parseTags, removeTrailingTags, toggleTag } from './tags';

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

test.each([
  ['My #Café in #space!', ['cafe', 'space']],
  ['We are #1', []],
  ['No tags here', []],
])('the caption %j has the tags %j', (caption, tags) => {
  expect(parseCaptionTags(caption)).toEqual(tags);
});

test.each([
  ['Meet Bubbles! #ocean  #Rainbow ', 'Meet Bubbles!'],
  ['#ocean', ''],
  ['My #space cat', 'My #space cat'],
  ['We are #1', 'We are #1'],
])('%j without its closing tags is %j', (caption, expected) => {
  expect(removeTrailingTags(caption)).toBe(expected);
});

test('toggling a new tag adds it', () => {
  expect(toggleTag('Cats', 'space')).toBe('#cats #space ');
});

test('toggling a typed tag removes it', () => {
  expect(toggleTag('cats, SPACE', 'space')).toBe('#cats ');
});
