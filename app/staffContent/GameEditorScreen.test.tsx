import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { buildSampleGame } from '@/tests/support/playSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';
import { PHONE_WIDTH, setWindowWidth, TABLET_WIDTH } from '@/tests/support/setWindowWidth';

import { GameEditorScreen } from './GameEditorScreen';

async function renderEditor(saveGame = jest.fn()) {
  const { onNavigate } = await renderScreen(GameEditorScreen, {
    account: buildAccount({ role: 'moderator' }),
    params: { kind: 'arcade', definition: buildSampleGame() },
    commands: { saveGame },
  });
  return { onNavigate, titleField: await screen.findByLabelText('Title') };
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test('a tablet shows both sections at once', async () => {
  setWindowWidth(TABLET_WIDTH);

  await renderEditor();

  expect(screen.getByLabelText(/^Time in seconds/)).toBeOnTheScreen();
});

test('blocked text is explained and never sent', async () => {
  const saveGame = jest.fn();
  fireEvent.changeText((await renderEditor(saveGame)).titleField, 'call me 5551234567');

  await pressButton('Publish');

  expect(screen.getByText(/That looks like a phone number/)).toBeOnTheScreen();
  expect(saveGame).not.toHaveBeenCalled();
});

test('publishing opens the section that has the error', async () => {
  await renderEditor();
  await userEvent.press(screen.getByRole('tab', { name: 'How it plays' }));
  await pressButton('Remove crab');
  await userEvent.press(screen.getByRole('tab', { name: 'About' }));

  await pressButton('Publish');

  expect(screen.getByText('Choose 3 to 8 pictures.')).toBeOnTheScreen();
});

test('the preview gets the edited game', async () => {
  const { titleField, onNavigate } = await renderEditor();
  fireEvent.changeText(titleField, 'Sea Pop');

  await pressButton('Preview');

  expect(onNavigate).toHaveBeenCalledWith('GamePreview', {
    definition: expect.objectContaining({ title: 'Sea Pop' }),
  });
});

test('a game that failed to publish is there when the editor opens again', async () => {
  const { titleField } = await renderEditor(jest.fn().mockRejectedValue(new CommandError('unreachable')));
  fireEvent.changeText(titleField, 'Sea Pop');
  await pressButton('Publish');
  await screen.findByText('Can’t connect');
  screen.unmount();

  expect((await renderEditor()).titleField).toHaveDisplayValue('Sea Pop');
});
