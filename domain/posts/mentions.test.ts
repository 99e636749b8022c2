import { completeMention, getMentionPrefix, parseMentionKeys, splitMentions } from './mentions';

test.each([
  ['Thanks @BraveKoala42, and @SunnyFox10!', ['bravekoala42', 'sunnyfox10']],
  ['@BraveKoala42 @bravekoala42', ['bravekoala42']],
  ['@BraveKoala42’s drawing', ['bravekoala42']],
  ['BraveKoala42 @ home', []],
])('%j mentions %j', (text, keys) => {
  expect(parseMentionKeys(text)).toEqual(keys);
});

test.each([
  ['@', ''],
  ['Look @Jol', 'jol'],
  ['Look @JollyPanda88 ', null],
  ['me@home', null],
])('the unfinished mention of %j is %j', (text, expectedPrefix) => {
  expect(getMentionPrefix(text)).toBe(expectedPrefix);
});

test('completing a mention keeps the text before it', () => {
  expect(completeMention('Look @jol', 'JollyPanda88')).toBe('Look @JollyPanda88 ');
});

test('only a resolved mention has a user id', () => {
  expect(
    splitMentions('@jollypanda88 and @JollyPanda8', [{ id: 'panda', username: 'JollyPanda88' }]),
  ).toEqual([
    { text: '@jollypanda88', userId: 'panda' },
    { text: ' and ', userId: null },
    { text: '@JollyPanda8', userId: null },
  ]);
});
