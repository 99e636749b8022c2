import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/tests/support/renderScreen';

import { LegalScreen } from './LegalScreen';

test('a parent reads the consent notice without signing in', async () => {
  await renderScreen(LegalScreen, { account: null, params: { page: 'parentNotice' } });

  expect(screen.getByText('What we collect')).toBeOnTheScreen();
});

test('the contact details come from the server', async () => {
  const getOperator = () => ({ name: 'Cove Inc.', contact: '1 Harbor Road' });
  await renderScreen(LegalScreen, { params: { page: 'childNotice' }, commands: { getOperator } });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Contact' }));

  expect(await screen.findByText('1 Harbor Road')).toBeOnTheScreen();
});
