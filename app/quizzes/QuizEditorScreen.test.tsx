import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { fetchQuiz, watchOwnQuizzes } from '@/services/quizzes';
import { buildQuiz } from '@/tests/support/catalogueSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { MyQuizzesScreen } from './MyQuizzesScreen';
import { QuizEditorScreen } from './QuizEditorScreen';

jest.mock('@/services/quizzes');

const account = buildAccount({ role: 'creator' });

async function renderEditor(saveQuiz = jest.fn()) {
  fetchQuiz.mockResolvedValue(buildQuiz({ state: 'rejected' }));
  await renderScreen(QuizEditorScreen, { account, params: { quizId: 'quiz' }, commands: { saveQuiz } });
  return screen.findByLabelText('Title');
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('blocked text is explained and never sent', async () => {
  const saveQuiz = jest.fn();
  fireEvent.changeText(await renderEditor(saveQuiz), 'call me 5551234567');

  await pressButton('Send');

  expect(screen.getByText(/That looks like a phone number/)).toBeOnTheScreen();
  expect(saveQuiz).not.toHaveBeenCalled();
});

test('sending opens the first section that has an error', async () => {
  await renderEditor();
  await pressButton('Add a question');
  await userEvent.press(screen.getByRole('checkbox', { name: 'About' }));

  await pressButton('Send');

  expect(screen.getByRole('checkbox', { name: 'Question 4' })).toBeChecked();
});

test('the preview plays the edited quiz', async () => {
  fireEvent.changeText(await renderEditor(), 'Doodle test');

  await pressButton('Preview');

  expect(screen.getByText('Doodle test')).toBeOnTheScreen();
});

test('a quiz that failed to send is there when the editor opens again', async () => {
  fireEvent.changeText(
    await renderEditor(jest.fn().mockRejectedValue(new CommandError('unreachable'))),
    'Doodle test',
  );
  await pressButton('Send');
  await screen.findByText('Can’t connect');
  screen.unmount();

  expect(await renderEditor()).toHaveDisplayValue('Doodle test');
});

test('the list explains a rejection', async () => {
  watchOwnQuizzes.mockReturnValue(
    createLiveResult([buildQuiz({ state: 'rejected', rejectReason: 'unkind' })]),
  );

  await renderScreen(MyQuizzesScreen, { account });

  expect(await screen.findByText('It could hurt someone’s feelings.')).toBeOnTheScreen();
});
