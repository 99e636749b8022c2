import { searchGifs, searchStickers } from './stickerSearch';

test.each([
  ['  PoLaR   bear ', 'polarBear'],
  ['piñata', 'pinata'],
  ['T-Rex', 'trex'],
  ['icecream', 'iceCream'],
  ['unicorns', 'unicorn'],
  ['puppy', 'dog'],
  ['#cat', 'cat'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchStickers(query)[0]).toBe(expected);
});

test('a pack name finds its stickers', () => {
  expect(searchStickers('ocean')).toContain('whale');
});

test.each(['zzzz', '???'])('"%s" finds nothing', (query) => {
  expect(searchStickers(query)).toEqual([]);
});

test('a GIF is found by a word of its name', () => {
  expect(searchGifs(' ROCKETS ')).toEqual(['flyingRocket']);
});
