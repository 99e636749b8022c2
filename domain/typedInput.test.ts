import { foldText, toAlphanumericKey } from './typedInput';

test('foldText folds width, case and accents, and drops invisible characters', () => {
  expect(foldText('ＣＡＦÉ\u200B Art')).toBe('cafe art');
});

test.each([
  [' @Brave Koala42 ', 'bravekoala42'],
  ['１２３４-5678\n', '12345678'],
  ['../', ''],
])('the key of %j is %j', (text, key) => {
  expect(toAlphanumericKey(text)).toBe(key);
});
