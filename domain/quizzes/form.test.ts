import { DOODLE_STYLE_QUIZ, NIGHT_ANIMALS_QUIZ } from '@/dev/demo/creatorQuizzes';

import { createEmptyQuizForm, createResultForm, toQuizForm, validateQuizForm } from './form';

test.each([DOODLE_STYLE_QUIZ, NIGHT_ANIMALS_QUIZ])(
  'a $type quiz survives the form unchanged',
  (definition) => {
    expect(validateQuizForm(toQuizForm(definition))).toEqual({ definition, errors: {} });
  },
);

test('each empty field has an error at its path', () => {
  expect(validateQuizForm(createEmptyQuizForm()).errors).toMatchObject({
    title: 'Fill this in.',
    topicId: 'Choose a topic.',
    'questions.2.options.1.pictureId': 'Choose a picture.',
  });
});

test('blocked text has its error at its own path', () => {
  const form = toQuizForm(NIGHT_ANIMALS_QUIZ);
  form.questions[1].options[2].text = '555 123 4567';

  expect(validateQuizForm(form)).toEqual({
    definition: null,
    errors: { 'questions.1.options.2.text': expect.stringContaining('phone number') },
  });
});

test('typed tags are normalized', () => {
  const form = { ...toQuizForm(NIGHT_ANIMALS_QUIZ), tagText: '#Owls, Café' };

  expect(validateQuizForm(form).definition.tags).toEqual(['owls', 'cafe']);
});

test('a new result does not take the key of a remaining one', () => {
  expect(createResultForm([{ key: 'result1' }]).key).toBe('result2');
});
