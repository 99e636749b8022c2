import { readKeywords } from './phraseKeywords';

function readPhraseKeywords(phrase) {
  return readKeywords(phrase.split(' ').values());
}

describe('readKeywords', () => {
  it('returns the longest word of a sequence', () => {
    expect(readPhraseKeywords('my school is')).toEqual(['school']);
  });

  it('returns one word of each alternative', () => {
    expect(readPhraseKeywords('( my school | a class ) is')).toEqual(['school', 'class']);
  });

  it.each(['[ little ] cat', '{ little } cat', 'cat not( little )', 'notAfter( little /) cat'])(
    'ignores the word that a match can lack in "%s"',
    (phrase) => {
      expect(readPhraseKeywords(phrase)).toEqual(['cat']);
    },
  );

  it('returns undefined if an alternative has no literal word', () => {
    expect(readPhraseKeywords('( cat | *wood )')).toBeUndefined();
  });
});
