import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SAMPLE_HISTORY } from '@/tests/support/moderationSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_TIME } from '@/tests/support/samples';

import { AuditLogScreen } from './AuditLogScreen';
import { InviteStaffScreen } from './InviteStaffScreen';
import { UserRecordScreen } from './UserRecordScreen';
import { UsersScreen } from './UsersScreen';

const MODERATOR = buildAccount({ id: 'morgan', role: 'moderator' });
const CHILD = buildAccount({ id: 'panda', username: 'JollyPanda88' });

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function renderRecord(user, commands = {}) {
  return renderScreen(UserRecordScreen, {
    account: MODERATOR,
    params: { userId: user.id },
    commands: {
      getUserRecord: () => ({ ...user, staffEmail: null, history: SAMPLE_HISTORY }),
      listAuditEntries: () => ({ items: [], nextCursor: null }),
      ...commands,
    },
  });
}

test('a found child opens their record', async () => {
  const findUsers = ({ name }) => (name === 'jollypanda88' ? [CHILD] : []);
  const { onNavigate } = await renderScreen(UsersScreen, { account: MODERATOR, commands: { findUsers } });

  fireEvent.changeText(screen.getByLabelText('Username'), 'jolly panda 88');
  await pressButton('Find');
  await pressButton(/^JollyPanda88/);

  expect(onNavigate).toHaveBeenCalledWith('UserRecord', { userId: 'panda' });
});

test('a mute is sent with its duration and reason', async () => {
  const muteUser = jest.fn();
  await renderRecord(CHILD, { muteUser });

  await pressButton('Mute');
  await userEvent.press(screen.getByRole('checkbox', { name: '3 days' }));
  fireEvent.changeText(screen.getByLabelText(/^Reason/), 'Teasing');
  await pressButton('Mute now');

  await waitFor(() =>
    expect(muteUser).toHaveBeenCalledWith({ userId: 'panda', hours: 72, reason: 'Teasing' }),
  );
});

test('a ban needs a reason', async () => {
  await renderRecord(CHILD);

  await pressButton('Ban');
  await pressButton('Ban now');

  expect(screen.getByText('Write a reason.')).toBeOnTheScreen();
});

test('a moderator is not offered to revoke themself', async () => {
  await renderRecord(MODERATOR);

  await screen.findByText('Nothing on record');

  expect(screen.queryByRole('button', { name: 'Revoke' })).toBeNull();
});

test('an invitation explains an invalid address', async () => {
  await renderScreen(InviteStaffScreen, { account: MODERATOR });

  await pressButton('Send invitation');

  expect(screen.getByText('Type an address like name@example.com.')).toBeOnTheScreen();
});

test('the audit log words an entry whose subject is deleted', async () => {
  const entry = {
    id: '1',
    actorId: 'morgan',
    actorName: 'Morgan',
    action: 'rejected',
    subjectId: null,
    subjectName: null,
    targetId: 'report_comment_1',
    detail: 'scaryOrRude: Be kind',
    createdAt: SAMPLE_TIME,
  };
  const listAuditEntries = () => ({ items: [entry], nextCursor: null });

  await renderScreen(AuditLogScreen, { account: MODERATOR, commands: { listAuditEntries } });

  expect(await screen.findByText('Morgan upheld a report of a deleted account’s comment')).toBeOnTheScreen();
  expect(screen.getByText('Scary or rude: Be kind')).toBeOnTheScreen();
});
