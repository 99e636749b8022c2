import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { watchMyGroups } from '@/services/groups';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { CreateGroupScreen } from './CreateGroupScreen';

jest.mock('@/services/groups');

beforeEach(() => {
  watchMyGroups.mockReturnValue(createLiveResult([]));
});

async function submitForm({ name = 'Kite Flyers' } = {}) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Topic'), 'Kites');
  fireEvent.changeText(screen.getByLabelText('What’s it about?'), 'We fly kites.');
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Create Group' }));
    await jest.advanceTimersByTimeAsync(100);
  });
}

test('a created Group opens its chat', async () => {
  const createGroup = jest.fn();
  const { onNavigate } = await renderScreen(CreateGroupScreen, { commands: { createGroup } });

  await submitForm();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Group', { groupId: createGroup.mock.calls[0][0].groupId }),
  );
});

test.each([
  ['', 'Give your Group a name.'],
  ['Call 555 123 4567', /That looks like a phone number/],
])('the name %j is not sent, and the field says why', async (name, expectedError) => {
  const { services } = await renderScreen(CreateGroupScreen);

  await submitForm({ name });

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(services.sendCommand).not.toHaveBeenCalled();
});

test('a refusal by the server states the limit and keeps the text', async () => {
  const createGroup = () => Promise.reject(new CommandError('groupLimit'));
  await renderScreen(CreateGroupScreen, { commands: { createGroup } });

  await submitForm();

  expect(await screen.findByText('You can lead up to 5 Groups')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kite Flyers');
});

test('a child whose posting is off is told so', async () => {
  const account = buildAccount({ toggles: { chat: true, posting: false, filters: true } });
  await renderScreen(CreateGroupScreen, { account });

  expect(screen.getByText('Posting is turned off by your grown-up')).toBeOnTheScreen();
});
