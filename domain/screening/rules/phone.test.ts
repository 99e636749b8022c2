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

  it('matches a local number in the form of any quantity', () => {
    const quantityText = fc
      .tuple(fc.integer({ min: 200, max: 999 }), fc.integer({ min: 1000, max: 9999 }))
      .filter(([prefix, line]) => prefix % 100 !== 0 || line % 100 !== 0)
      .chain(([prefix, line]) => {
        const number = prefix * 10_000 + line;
        const separatedNumber = number.toLocaleString('en-US');
        return fc.constantFrom(
          `$${separatedNumber}`,
          `it costs $${(number / 100).toFixed(2)}`,
          `I scored ${separatedNumber}`,
          `${separatedNumber} coins`,
          `${prefix} + ${line}`,
          `${prefix} - ${line} = ?`,
          `${prefix} x ${line} pixels`,
          `${prefix} plus ${line}`,
          `${prefix} gems and ${line} coins`,
        );
      });

    fc.assert(fc.property(quantityText, isPhoneNumber), PARAMETERS);
  });

  it.each([
    'five million five hundred fifty one thousand two hundred thirty four',
    '2 million 40 thousand and 9',
    'rgb(55, 51, 234)',
    '5:55-12:34',
    '5551 dollars and 234 cents',
    '1 2 3 4 5 6 7 8 9 10 5551234',
    '5551234 5551235 5551236 5551237',
  ])('matches the number in "%s"', (text) => {
    expect(isPhoneNumber(text)).toBe(true);
  });

  it.each([
    'i have 1,000,000 coins',
    'between 500 and 1000',
    '2024 2025 2026',
    '2 4 6 8 10 12',
    'art club is 10:30-11:45',
  ])('does not match "%s", which has too few free digits', (text) => {
    expect(isPhoneNumber(text)).toBe(false);
  });

  it('matches a round number that is announced as a phone number', () => {
    expect(isPhoneNumber('call me 200 9900')).toBe(true);
  });
});
