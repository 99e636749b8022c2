import fc from 'fast-check';

import { foldCharacters, normalizeText } from './normalizeText';

const PARAMETERS = { seed: 20270111, numRuns: 300 };
const asciiWord = fc.stringMatching(/^[a-z0-9]{1,20}$/);
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), fc.string());

describe('foldCharacters', () => {
  it('maps full-width characters to ASCII', () => {
    const toFullWidth = (word) =>
      word.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

    fc.assert(
      fc.property(asciiWord, (word) => foldCharacters(toFullWidth(word)) === word),
      PARAMETERS,
    );
  });

  it('removes invisible characters and accents', () => {
    const mark = fc.constantFrom('\u200b', '\u200d', '\u00ad', '\ufe0f', '\u0301', '\u20e3');

    fc.assert(
      fc.property(asciiWord, mark, (word, separator) => foldCharacters([...word].join(separator)) === word),
      PARAMETERS,
    );
  });

  it('maps Cyrillic look-alikes to Latin letters', () => {
    expect(foldCharacters('с\u043e\u043el')).toBe('cool');
  });

  it('maps the digits of other scripts to ASCII', () => {
    expect(foldCharacters('٠٩۵०❶➈')).toBe('095019');
  });
});

describe('normalizeText', () => {
  it('returns single-spaced ASCII tokens between clause boundaries for any text', () => {
    fc.assert(
      fc.property(anyText, (text) => /^ \. (?:(?:[A-Za-z\d]+|\.) )*\. $/.test(normalizeText(text).words)),
      PARAMETERS,
    );
  });

  it('returns the same words in any letter case', () => {
    fc.assert(
      fc.property(
        fc.string(),
        (text) => normalizeText(text.toUpperCase()).words === normalizeText(text).words,
      ),
      PARAMETERS,
    );
  });

  it('standardizes slang, leetspeak and elongation', () => {
    expect(normalizeText('u r sooo st00pid').words).toBe(' . you are so stupid . ');
  });

  it('capitalizes only uncommon words', () => {
    expect(normalizeText('I Live on maple Street').words).toBe(' . i live on Maple street . ');
  });
});
