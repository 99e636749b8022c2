import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { watchAllGames, watchAllQuizzes } from '@/services/staffContent';
import { buildQuiz } from '@/tests/support/catalogueSamples';
import { buildSampleGame } from '@/tests/support/playSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_AUTHOR } from '@/tests/support/samples';

import { ContentScreen } from './ContentScreen';

jest.mock('@/services/staffContent');

const account = buildAccount({ role: 'moderator' });

async function renderGames(commands = {}) {
  watchAllQuizzes.mockReturnValue(createLiveResult([]));
  watchAllGames.mockReturnValue(
    createLiveResult([
      buildSampleGame(),
      buildSampleGame({ id: 'old', title: 'Old Pop', state: 'withdrawn' }),
    ]),
  );
  await renderScreen(ContentScreen, { account, commands });
  await userEvent.press(screen.getByRole('checkbox', { name: 'Games' }));
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('a search narrows the list', async () => {
  await renderGames();

  fireEvent.changeText(screen.getByLabelText('Search games'), 'old');

  expect(await screen.findByText('Old Pop')).toBeOnTheScreen();
  expect(screen.queryByText('Test Pop')).toBeNull();
});

test('a withdrawn game can be published again', async () => {
  const setGameState = jest.fn();
  await renderGames({ setGameState });

  await pressButton('Old Pop, withdrawn');
  await pressButton('Publish again');

  expect(setGameState).toHaveBeenCalledWith({ gameId: 'old', state: 'published' });
});

test('a failed withdrawal is explained', async () => {
  await renderGames({ setGameState: jest.fn().mockRejectedValue(new CommandError('unreachable')) });

  await pressButton('Test Pop, published');
  await pressButton('Withdraw');

  expect(await screen.findByText('Can’t connect')).toBeOnTheScreen();
});

test('a creator’s withdrawn quiz can be neither edited nor published', async () => {
  watchAllQuizzes.mockReturnValue(
    createLiveResult([buildQuiz({ state: 'withdrawn', author: SAMPLE_AUTHOR })]),
  );
  await renderScreen(ContentScreen, { account });

  await pressButton(/, withdrawn$/);

  expect(screen.queryByRole('button', { name: /^(Edit|Publish again)$/ })).toBeNull();
});
