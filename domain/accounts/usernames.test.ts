import { findUsernameKeys, generateDistinctUsernames, replaceUsername, usernameSchema } from './usernames';

test('an adjective, an animal and a two-digit number make a username', () => {
  expect(usernameSchema.parse('BraveKoala42')).toBe('BraveKoala42');
});

test.each([
  'SamSmith12',
  'BraveSam42',
  'bravekoala42',
  'BraveKoala',
  'BraveKoala7',
  'BraveKoala2016',
  'BraveKoala69',
  'BraveKoala42\n',
])('%j is refused as usernameInvalid', (username) => {
  expect(usernameSchema.safeParse(username).error.issues[0].message).toBe('usernameInvalid');
});

test('suggestions are distinct', () => {
  expect(new Set(generateDistinctUsernames(2000)).size).toBe(2000);
});

test('every suggestion is accepted', () => {
  expect(
    generateDistinctUsernames(2000).filter((username) => !usernameSchema.safeParse(username).success),
  ).toEqual([]);
});

test('each username in a text is found once, in any letter case', () => {
  expect(findUsernameKeys('@BraveKoala42, bravekoala42 and #JOLLYPANDA88')).toEqual([
    'bravekoala42',
    'jollypanda88',
  ]);
});

test('a username is replaced in any letter case', () => {
  expect(replaceUsername('Hi @LUCKYFOX12!', 'LuckyFox12', 'someone')).toBe('Hi @someone!');
});

test('a longer username that ends with the replaced one is kept', () => {
  expect(replaceUsername('Hi PluckyFox12', 'LuckyFox12', 'someone')).toBe('Hi PluckyFox12');
});
