import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { SAMPLE_HISTORY } from '@/tests/support/moderationSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_TIME } from '@/tests/support/samples';
import { PHONE_WIDTH, setWindowWidth, TABLET_WIDTH } from '@/tests/support/setWindowWidth';

import { AuditLogScreen } from './AuditLogScreen';
import { InviteStaffScreen } from './InviteStaffScreen';
import { UserRecordScreen } from './UserRecordScreen';
import { UsersScreen } from './UsersScreen';

const MODERATOR = buildAccount({ id: 'morgan', role: 'moderator' });
const CHILD = buildAccount({ id: 'panda', username: 'JollyPanda88' });

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function buildRecordCommands(user) {
  return {
    getUserRecord: () => ({ ...user, staffEmail: null, history: SAMPLE_HISTORY }),
    listAuditEntries: () => ({ items: [], nextCursor: null }),
  };
}

function renderRecord(user, commands = {}) {
  return renderScreen(UserRecordScreen, {
    account: MODERATOR,
    params: { userId: user.id },
    commands: { ...buildRecordCommands(user), ...commands },
  });
}

function renderAuditLog(fields) {
  const entry = {
    id: '1',
    actorId: 'morgan',
    actorName: 'Morgan',
    subjectId: null,
    subjectName: null,
    targetId: null,
    detail: '',
    createdAt: SAMPLE_TIME,
    ...fields,
  };
  const listAuditEntries = () => ({ items: [entry], nextCursor: null });
  return renderScreen(AuditLogScreen, { account: MODERATOR, commands: { listAuditEntries } });
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test('a found child opens their record', async () => {
  const findUsers = ({ name }) => (name === 'jollypanda88' ? [CHILD] : []);
  const { onNavigate } = await renderScreen(UsersScreen, { account: MODERATOR, commands: { findUsers } });

  fireEvent.changeText(screen.getByLabelText('Username'), 'jolly panda 88');
  await pressButton('Find');
  await pressButton(/^JollyPanda88/);

  expect(onNavigate).toHaveBeenCalledWith('UserRecord', { userId: 'panda' });
});

test('a tablet shows the record beside the list', async () => {
  setWindowWidth(TABLET_WIDTH);
  const commands = { ...buildRecordCommands(CHILD), findUsers: () => [CHILD] };
  await renderScreen(UsersScreen, { account: MODERATOR, commands });

  await pressButton(/^JollyPanda88/);

  expect(await screen.findByRole('button', { name: 'Ban' })).toBeOnTheScreen();
});

test('a removal is sent only once it is confirmed', async () => {
  const removeContent = jest.fn();
  const comment = { id: '1', text: 'Mine is better', post: null, createdAt: SAMPLE_TIME };
  await renderRecord(CHILD, {
    removeContent,
    listUserContent: () => ({ items: [comment], nextCursor: null }),
  });
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Comments' }));
  await pressButton('Remove: Mine is better');
  await pressButton('Spam or copied');
  await pressButton('Change the reason');
  await pressButton('Unkind');

  await pressButton('Remove for good');

  expect(removeContent.mock.calls).toEqual([[{ contentType: 'comment', contentId: '1', reason: 'unkind' }]]);
});

test('a ban that fails keeps its reason', async () => {
  await renderRecord(CHILD, { banUser: () => Promise.reject(new CommandError('unreachable')) });
  await pressButton('Ban');
  fireEvent.changeText(screen.getByLabelText(/^Reason/), 'Bullying');

  await pressButton('Ban now');

  expect(await screen.findByText('Can’t connect')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Reason/)).toHaveDisplayValue('Bullying');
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
  await renderAuditLog({ action: 'rejected', targetId: 'report_comment_1', detail: 'scaryOrRude: Be kind' });

  expect(await screen.findByText('Morgan upheld a report of a deleted account’s comment')).toBeOnTheScreen();
  expect(screen.getByText('Scary or rude: Be kind')).toBeOnTheScreen();
});

test('the audit log names a challenge by its day', async () => {
  await renderAuditLog({ action: 'scheduleChallenge', targetId: '2027-03-14' });

  expect(await screen.findByText('Morgan scheduled the Daily Challenge for Mar 14')).toBeOnTheScreen();
});

test('an audit entry opens its subject’s record', async () => {
  const { onNavigate } = await renderAuditLog({
    action: 'mute',
    subjectId: 'panda',
    subjectName: 'JollyPanda88',
  });

  await pressButton(/^Morgan muted JollyPanda88/);

  expect(onNavigate).toHaveBeenCalledWith('UserRecord', { userId: 'panda' });
});
