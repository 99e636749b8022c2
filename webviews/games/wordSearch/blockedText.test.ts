import { spellsBlockedText } from './blockedText';

const createLetters = (firstRow: string) => [...firstRow.padEnd(64)];

test('a rude word is blocked', () => {
  expect(spellsBlockedText(createLetters('NBUTTN'), [2], [])).toBe(true);
});

test('a rude word is blocked backwards', () => {
  expect(spellsBlockedText(createLetters('NTTUBN'), [2], [])).toBe(true);
});

test('a sequence inside a hidden word is allowed', () => {
  expect(spellsBlockedText(createLetters('GRASS'), [2], [[0, 1, 2, 3, 4]])).toBe(false);
});

test('a sequence that extends a hidden word is blocked', () => {
  expect(spellsBlockedText(createLetters('PANDASS'), [6], [[0, 1, 2, 3, 4]])).toBe(true);
});
