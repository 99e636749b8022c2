import { fireEvent, screen } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { renderScreen } from '@/tests/support/renderScreen';

import { DataControls } from './DataControls';

function renderControls(commands) {
  return renderScreen(() => <DataControls child={{ id: 'child', username: 'BraveKoala42' }} />, {
    account: null,
    commands: { requestConfirmationCode: () => null, ...commands },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function confirmAction(rowTitle, confirmLabel) {
  await pressButton(rowTitle);
  await pressButton('E-mail me a code');
  fireEvent.changeText(await screen.findByLabelText('Code from the e-mail'), '1234 5678');
  await pressButton(confirmLabel);
}

test('an export is sent with the typed code', async () => {
  const exportChildData = jest.fn();
  await renderControls({ exportChildData });

  await confirmAction('Export data', 'Send download link');

  await screen.findByText('Check your e-mail');
  expect(exportChildData).toHaveBeenCalledWith({ childId: 'child', code: '12345678' });
});

test('a refused code is reported beside its field', async () => {
  await renderControls({ deleteChildAccount: () => Promise.reject(new CommandError('codeInvalid')) });

  await confirmAction('Delete child account', 'Delete forever');

  expect(await screen.findByText(/That code didn’t work/)).toBeTruthy();
});

test('deleting the last child explains and then ends the parent’s session', async () => {
  const { services } = await renderControls({ deleteChildAccount: () => ({ isParentDeleted: true }) });

  await confirmAction('Delete child account', 'Delete forever');
  await screen.findByText(/your own account is deleted too/);
  await pressButton('Done');

  expect(services.parentAuthenticator.signOut).toHaveBeenCalled();
});
