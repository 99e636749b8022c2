import { act, screen, userEvent } from '@testing-library/react-native';

import { NIGHT_ANIMALS_QUIZ } from '@/dev/demo/creatorQuizzes';
import { CommandError } from '@/domain/errors';
import { readFinishedQuizzes, storeFinishedQuiz } from '@/services/finishedQuizzes';
import { fetchPublishedQuizzes, fetchQuiz } from '@/services/quizzes';
import { buildQuiz } from '@/tests/support/catalogueSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { QuizScreen } from './QuizScreen';

jest.mock('@/services/quizzes');

function renderQuiz({ submitQuizAttempt = jest.fn(), account } = {}) {
  return renderScreen(QuizScreen, { params: { quizId: 'quiz' }, commands: { submitQuizAttempt }, account });
}

async function chooseAnswers(answers) {
  for (const name of answers) {
    await userEvent.press(await screen.findByRole('radio', { name }));
    await act(() => jest.advanceTimersByTimeAsync(400));
  }
}

function disconnect() {
  fetchQuiz.mockRejectedValue(new CommandError('unreachable'));
  fetchPublishedQuizzes.mockRejectedValue(new CommandError('unreachable'));
}

beforeEach(() => {
  fetchQuiz.mockResolvedValue(buildQuiz());
  fetchPublishedQuizzes.mockResolvedValue([]);
});

test('an answer changed after going back counts', async () => {
  const submitQuizAttempt = jest.fn();
  await renderQuiz({ submitQuizAttempt });
  await chooseAnswers(['A unicorn']);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await chooseAnswers(['A robot', 'Gadgets', 'A rainbow']);

  await screen.findByText('Saved');
  expect(submitQuizAttempt).toHaveBeenCalledWith(expect.objectContaining({ answers: [1, 1, 0] }));
});

test('a trivia answer shows the fun fact', async () => {
  fetchQuiz.mockResolvedValue(buildQuiz({ definition: NIGHT_ANIMALS_QUIZ }));
  await renderQuiz();

  await chooseAnswers(['Duck']);

  expect(screen.getByText(/fringed feathers/)).toBeOnTheScreen();
});

test('a trivia answer cannot be changed', async () => {
  fetchQuiz.mockResolvedValue(buildQuiz({ definition: NIGHT_ANIMALS_QUIZ }));
  await renderQuiz();

  await chooseAnswers(['Duck', 'Owl, the right answer']);

  expect(screen.getByRole('radio', { name: 'Duck' })).toBeChecked();
});

test('a child whose posting is off cannot share', async () => {
  await renderQuiz({ account: buildAccount({ toggles: { chat: true, posting: false, filters: true } }) });

  await chooseAnswers(['A unicorn', 'Daydreams', 'A rainbow']);

  await screen.findByText('Saved');
  expect(screen.queryByRole('button', { name: 'Share my result' })).toBeNull();
});

test('a blocked creator’s quiz does not open', async () => {
  fetchQuiz.mockResolvedValue(buildQuiz({ authorId: 'hoot' }));

  await renderQuiz({ account: buildAccount({ hiddenUserIds: ['hoot'] }) });

  expect(await screen.findByText('It’s not here anymore')).toBeOnTheScreen();
});

test('a finished quiz opens offline', async () => {
  await storeFinishedQuiz('koala', buildQuiz());
  disconnect();

  await renderQuiz();

  expect(await screen.findByText('Pick something to draw.')).toBeOnTheScreen();
});

test('a sibling’s finished quiz does not open offline', async () => {
  await storeFinishedQuiz('sibling', buildQuiz());
  disconnect();

  await renderQuiz();

  expect(await screen.findByText('Can’t connect')).toBeOnTheScreen();
});

test('a finished quiz that was withdrawn does not open', async () => {
  await storeFinishedQuiz('koala', buildQuiz());
  fetchQuiz.mockRejectedValue(new CommandError('notFound'));

  await renderQuiz();

  expect(await screen.findByText('It’s not here anymore')).toBeOnTheScreen();
});

test('a finished quiz that is no longer published leaves the device', async () => {
  await storeFinishedQuiz('koala', buildQuiz({ id: 'withdrawn' }));

  await renderQuiz();

  await screen.findByText('Pick something to draw.');
  expect(await readFinishedQuizzes('koala')).toEqual([]);
});
