import { DOODLE_STYLE_QUIZ, NIGHT_ANIMALS_QUIZ } from '@/dev/demo/creatorQuizzes';

import { formatQuizTranscript, listTextFields } from './quizText';

test.each([DOODLE_STYLE_QUIZ, NIGHT_ANIMALS_QUIZ])(
  'the transcript of a $type quiz has all of its text',
  (quiz) => {
    const transcript = formatQuizTranscript(quiz);

    expect(listTextFields({ ...quiz, tags: [] }).filter(({ text }) => !transcript.includes(text))).toEqual(
      [],
    );
  },
);

test('the transcript marks the correct option and names its picture', () => {
  expect(formatQuizTranscript(NIGHT_ANIMALS_QUIZ)).toContain('• Owl (correct) [owl]');
});
