import { normalizeText } from './normalizeText';
import { compilePhrase, createPhraseMatcher, excludeAfter } from './phrases';

describe('createPhraseMatcher', () => {
  it.each([
    ['(red|blue) cat', 'a blue cat', 'a blue catfish'],
    ['my [big] cat', 'my cat', 'my old cat'],
    ['a {very} cat', 'a very very cat', 'a big cat'],
    ['my ... cat', 'my big old cat', 'my dog. a cat'],
    ['cat not(food)', 'cat toy', 'cat food'],
    [`${excludeAfter('my|our')} cat`, 'a cat', 'our cat'],
    ['^ cat $', 'look, cat!', 'look cat'],
    ['i am <name>', 'im zelda', 'im happy'],
    ['*wood', 'pinewood', 'wooden'],
    [['cat', 'dog'], 'dog and cat', 'cat and fish'],
  ])('matches %j in "%s" but not in "%s"', (entry, matchingText, otherText) => {
    const matches = createPhraseMatcher([entry]);

    expect([matchingText, otherText].map(normalizeText).map(matches)).toEqual([true, false]);
  });
});

describe('compilePhrase', () => {
  it('rejects an unknown symbol', () => {
    expect(() => compilePhrase('my <pet>')).toThrow('Unknown phrase token "<pet>".');
  });

  // Phrases compile lazily, so a malformed one would otherwise throw only on a user's text.
  it('accepts every phrase of the rules', () => {
    const recordEntries = jest.fn();
    jest.doMock('./phrases', () => ({
      ...jest.requireActual('./phrases'),
      createPhraseMatcher: recordEntries,
    }));
    jest.isolateModules(() => require('./screenMessage'));

    const phrases = recordEntries.mock.calls.flat(3);

    expect(phrases.map(compilePhrase).length).toBeGreaterThan(0);
  });
});
