import { matchesSearch, parseSearchTags } from './search';

const ITEM = { title: 'Blast off! Space facts', tags: ['rocket', 'icecream'] };

test.each([
  [' #Space ', ['space']],
  ['＃ＣＡＦÉ', ['cafe']],
  ['Ice cream', ['icecream']],
  ['#space #moon, stars', ['space', 'moon', 'stars']],
  ['# !', []],
])('%j names the tags %j', (text, expected) => {
  expect(parseSearchTags(text)).toEqual(expected);
});

test.each(['rock', 'Rockets', 'ice cream', 'space facts', '#blast #rocket'])('%j matches', (text) => {
  expect(matchesSearch(ITEM, parseSearchTags(text))).toBe(true);
});

test.each(['pace', 'ocean', '#space #ocean'])('%j does not match', (text) => {
  expect(matchesSearch(ITEM, parseSearchTags(text))).toBe(false);
});
