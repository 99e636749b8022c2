import fc from 'fast-check';

import { normalizeText } from '../normalizeText';

import { containsPhoneNumber } from './phone';

const PARAMETERS = { seed: 20270111, numRuns: 500 };
const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

const styledDigit = fc
  .nat(9)
  .chain((digit) =>
    fc.constantFrom(
      String(digit),
      DIGIT_WORDS[digit],
      String.fromCharCode(0xff10 + digit),
      `${digit}\ufe0f\u20e3`,
    ),
  );

function generateDigits(minLength, maxLength) {
  return fc
    .tuple(
      fc.array(styledDigit, { minLength, maxLength }),
      fc.constantFrom(' ', '-', '.', ' - ', '_', ', ', '⭐', '\n'),
    )
    .map(([digits, separator]) => `look ${digits.join(separator)} ok`);
}

function isPhoneNumber(text) {
  return containsPhoneNumber(normalizeText(text));
}

describe('containsPhoneNumber', () => {
  it('matches seven or more digits however they are spaced or spelled', () => {
    fc.assert(fc.property(generateDigits(7, 12), isPhoneNumber), PARAMETERS);
  });

  it('never matches six or fewer digits', () => {
    fc.assert(
      fc.property(generateDigits(0, 6), (text) => !isPhoneNumber(text)),
      PARAMETERS,
    );
  });

  it('never matches a calendar date', () => {
    const dateText = fc
      .tuple(
        fc.integer({ min: 1, max: 12 }),
        fc.integer({ min: 1, max: 28 }),
        fc.integer({ min: 1900, max: 2099 }),
      )
      .chain(([month, day, year]) =>
        fc.constantFrom(`${month}/${day}/${year}`, `${day}.${month}.${year}`, `${year}-${month}-${day}`),
      );

    fc.assert(
      fc.property(dateText, (text) => !isPhoneNumber(`it is out on ${text}.`)),
      PARAMETERS,
    );
  });

  it.each([
    '1500 - 275 = 1225',
    'i have 1,000,000 coins',
    'my score is 1,284,551',
    '2024 2025 2026',
    '2 4 6 8 10 12',
  ])('does not match the quantity in "%s"', (text) => {
    expect(isPhoneNumber(text)).toBe(false);
  });

  it('matches a calculation that is announced as a phone number', () => {
    expect(isPhoneNumber('call me 204 + 9931')).toBe(true);
  });
});
