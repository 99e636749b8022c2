import { screen, userEvent } from '@testing-library/react-native';

import { FeatureNotice } from '@/components/FeatureNotice';
import { watchBlocks } from '@/services/friends';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_AUTHOR, SAMPLE_TIME } from '@/tests/support/samples';

import { BlockedScreen } from './BlockedScreen';
import { SettingsScreen } from './SettingsScreen';

jest.mock('@/services/friends');

test('Settings opens a member’s blocked list', async () => {
  const { onNavigate } = await renderScreen(SettingsScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Blocked' }));

  expect(onNavigate).toHaveBeenCalledWith('Blocked', undefined);
});

test('a child who waits for consent has no blocked list', async () => {
  await renderScreen(SettingsScreen, { account: buildAccount({ status: 'pending_consent' }) });

  expect(screen.queryByRole('button', { name: 'Blocked' })).toBeNull();
});

test('a blocked user can be unblocked', async () => {
  const block = {
    id: 'koala_panda',
    blockedUserId: 'panda',
    blockedUser: SAMPLE_AUTHOR,
    createdAt: SAMPLE_TIME,
  };
  watchBlocks.mockReturnValue(createLiveResult([block]));
  const unblockUser = jest.fn();
  await renderScreen(BlockedScreen, { commands: { unblockUser } });

  await userEvent.press(await screen.findByRole('button', { name: 'Unblock' }));

  expect(unblockUser).toHaveBeenCalledWith({ userId: 'panda' });
});

test('Settings tell a child what their grown-up can see', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getByText('What they can see')).toBeOnTheScreen();
});

test('a teenager without a parent invites one', async () => {
  const inviteParent = jest.fn();
  const account = buildAccount({ parentId: null, consent: null });
  await renderScreen(SettingsScreen, { account, commands: { inviteParent } });

  await userEvent.press(screen.getByRole('button', { name: 'Link a grown-up' }));
  await userEvent.paste(screen.getByPlaceholderText('name@example.com'), 'mom@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Ask them' }));

  expect(inviteParent).toHaveBeenCalledWith({ email: 'mom@example.com' });
});

test('a teenager without a parent can link one where chat is denied', async () => {
  const toggles = { chat: false, posting: true, filters: true };
  const account = buildAccount({ parentId: null, consent: null, toggles });

  await renderScreen(() => <FeatureNotice feature="sendingChat" />, { account });

  expect(screen.getByRole('button', { name: 'Link a grown-up' })).toBeOnTheScreen();
});

test('a teenager is told when their invitation bounced', async () => {
  const parentInvitation = { parentId: 'parent', expiresAt: SAMPLE_TIME };
  const account = buildAccount({
    parentId: null,
    consent: null,
    parentInvitation,
    consentEmailState: 'bounced',
  });

  await renderScreen(SettingsScreen, { account });

  expect(screen.getByText(/address didn’t work/)).toBeOnTheScreen();
});
