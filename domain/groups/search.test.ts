import { buildSearchPrefixes, getSearchWords } from './search';

test.each([
  ['  DRAGON   artists ', ['dragon', 'artists']],
  ['Zoë’s Café', ['zoes', 'cafe']],
  ['#slime, @slime', ['slime']],
  ['?!', []],
])('the words of %j are %j', (text, expected) => {
  expect(getSearchWords(text)).toEqual(expected);
});

test('the prefixes cover every word of the name and the topic', () => {
  const prefixes = buildSearchPrefixes({ name: 'My Cat', topic: 'Art' });

  expect(Object.keys(prefixes)).toEqual(['m', 'my', 'c', 'ca', 'cat', 'a', 'ar', 'art']);
});
