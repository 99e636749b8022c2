import { gameDefinitionSchema } from './schema';

const WORDS = ['PANDA', 'KOALA', 'FROG', 'TIGER', 'LION'];
const GAME = {
  id: 'animal-words',
  title: 'Animal Words',
  description: 'Find the animals.',
  topicId: 'animals',
  tags: ['words'],
  pictureId: 'fox',
  maxScore: 1000,
  settings: { engine: 'wordSearch', durationSeconds: 180, difficulty: 'easy', words: [...WORDS, 'OWL'] },
};
const CATCH_SETTINGS = {
  engine: 'fallingCatch',
  durationSeconds: 45,
  scene: 'meadow',
  pictureIds: ['apple', 'banana', 'lemon'],
  catcherPictureId: 'basket',
  hazardPictureId: 'spider',
};

const withLastWord = (word: string) => ({ settings: { ...GAME.settings, words: [...WORDS, word] } });

test('a typed word is trimmed and uppercased', () => {
  const { settings } = gameDefinitionSchema.parse({ ...GAME, ...withLastWord(' Zebra ') });

  expect(settings).toMatchObject({ words: ['PANDA', 'KOALA', 'FROG', 'TIGER', 'LION', 'ZEBRA'] });
});

test.each([
  [{ id: 'Animal Words' }, 'id: Use lowercase letters, digits and hyphens, like bubble-pop.'],
  [{ title: '  ' }, 'title: Fill this in.'],
  [{ maxScore: 1005 }, 'maxScore: Use a multiple of 10.'],
  [{ settings: { engine: 'pinball' } }, 'settings.engine: Choose a type of game.'],
  [
    withLastWord('crocodile'),
    'settings.words.5: Each word needs 3 to 8 letters from A to Z, with no spaces.',
  ],
  [withLastWord('panda'), 'settings.words: Write each word only once.'],
  [
    { settings: { ...CATCH_SETTINGS, durationSeconds: 5 } },
    'settings.durationSeconds: Use a whole number from 20 to 120.',
  ],
  [
    { settings: { ...CATCH_SETTINGS, pictureIds: ['apple'] } },
    'settings.pictureIds: Choose 3 to 8 pictures.',
  ],
  [
    { settings: { ...CATCH_SETTINGS, hazardPictureId: 'apple' } },
    'settings.hazardPictureId: The picture to dodge cannot also be a picture to catch.',
  ],
])('an invalid field is named with its message: %#', (overrides, expectedError) => {
  const { error } = gameDefinitionSchema.safeParse({ ...GAME, ...overrides });

  expect(error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)).toEqual([expectedError]);
});
