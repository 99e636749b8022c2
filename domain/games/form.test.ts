import launchGames from '@/content/games.json';

import { createEmptyGameForm, parseWords, toGameForm, validateGameForm } from './form';

function validateWordSearch(fields = {}) {
  return validateGameForm('night-words', {
    ...createEmptyGameForm('puzzle'),
    title: 'Night words',
    description: 'Find what comes out at night.',
    topicId: 'animals',
    pictureId: 'owl',
    wordText: 'owl moon star bat fox moth',
    ...fields,
  });
}

test.each([
  ['owl, moon;star', ['OWL', 'MOON', 'STAR']],
  ['1. Owl\n2. Moon\n', ['OWL', 'MOON']],
  ['café ＯＷＬ', ['CAFE', 'OWL']],
  ['t-rex', ['TREX']],
  ['owl OWL', ['OWL']],
  [' , ', []],
])('%j is the words %j', (text, expected) => {
  expect(parseWords(text)).toEqual(expected);
});

test('a definition holds only the settings of its engine', () => {
  expect(validateWordSearch({ pictureIds: ['owl'] }).definition.settings).toEqual({
    engine: 'wordSearch',
    durationSeconds: 180,
    difficulty: 'easy',
    words: ['OWL', 'MOON', 'STAR', 'BAT', 'FOX', 'MOTH'],
  });
});

test('a word that is too long is named', () => {
  const { errors } = validateWordSearch({ wordText: 'owl moon star bat fox nightingale' });

  expect(errors.words).toMatch(/^NIGHTINGALE doesn’t fit\./);
});

test('a rude word in the list is refused', () => {
  expect(validateWordSearch({ wordText: 'owl moon star bat fox shit' })).toEqual({
    definition: null,
    errors: { words: 'That word isn’t OK here. Pick a friendlier word and try again.' },
  });
});

test.each(['', 'two', '59', '90.5'])('the time %j is explained', (durationText) => {
  expect(validateWordSearch({ durationText }).errors).toEqual({
    durationSeconds: 'Use a whole number from 60 to 600.',
  });
});

test.each(launchGames)('$id keeps its settings through the form', (game) => {
  expect(validateGameForm(game.id, toGameForm(game)).definition.settings).toEqual(game.settings);
});
