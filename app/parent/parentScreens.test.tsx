import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Text } from 'react-native';

import { createFakePhotoPicker } from '@/dev/fakes/createFakePhotoPicker';
import { CommandError } from '@/domain/errors';
import { activityItemSchema } from '@/domain/parents/activity';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { ChildActivityScreen } from './activity/ChildActivityScreen';
import { FamilyScreen } from './FamilyScreen';
import { IdleTimeout } from './IdleTimeout';
import { ConfirmationForm } from './privacy/ConfirmationForm';
import { SelfieConsentScreen } from './SelfieConsentScreen';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Chicago' }] }));

const MINUTE_MS = 60_000;

const DASHBOARD_COMMANDS = {
  listChildren: () => [buildAccount()],
  getChildWeek: () => ({ days: [], postCount: 5, commentCount: 0, messageCount: 12, newFriendCount: 1 }),
};

function renderAsParent(Screen, { commands, ...options } = {}) {
  return renderScreen(Screen, {
    account: null,
    commands: { ...DASHBOARD_COMMANDS, ...commands },
    ...options,
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('the dashboard', () => {
  test('sums up the week', async () => {
    await renderAsParent(FamilyScreen);

    expect(await screen.findByText('5 posts · 12 messages · 1 new friend')).toBeOnTheScreen();
  });

  test('moves a switch before the server answers', async () => {
    await renderAsParent(FamilyScreen, { commands: { setChildToggles: () => new Promise(() => {}) } });

    await userEvent.press(await screen.findByRole('switch', { name: 'Chat' }));

    expect(screen.getByRole('switch', { name: 'Chat' })).not.toBeChecked();
  });

  test('moves a switch back when the save fails', async () => {
    const setChildToggles = () => Promise.reject(new CommandError('unreachable'));
    await renderAsParent(FamilyScreen, { commands: { setChildToggles } });

    await userEvent.press(await screen.findByRole('switch', { name: 'Chat' }));

    await screen.findByText('Can’t connect');
    expect(screen.getByRole('switch', { name: 'Chat' })).toBeChecked();
  });

  test('hides the children once the server has ended the session', async () => {
    const listChildren = jest
      .fn()
      .mockResolvedValueOnce([buildAccount()])
      .mockRejectedValue(new CommandError('sessionEnded'));
    await renderAsParent(FamilyScreen, { commands: { listChildren, setChildToggles: () => null } });

    await userEvent.press(await screen.findByRole('switch', { name: 'Chat' }));

    await screen.findByText('You were signed out');
    expect(screen.queryByText('BraveKoala42')).toBeNull();
  });

  test('announces only the quiet hours time that was changed', async () => {
    await renderAsParent(FamilyScreen);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Quiet hours');
    await pressButton('Start later');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [expect.stringMatching(/^Start 8:30/)],
    ]);
  });

  test('saves quiet hours in the device’s time zone', async () => {
    const setQuietHours = jest.fn();
    await renderAsParent(FamilyScreen, { commands: { setQuietHours } });

    await pressButton('Quiet hours');
    await pressButton('Start later');
    await pressButton('Turn on');

    expect(setQuietHours).toHaveBeenCalledWith({
      childId: 'koala',
      quietHours: { startMinute: 1230, endMinute: 420, timeZone: 'America/Chicago' },
    });
  });
});

test('a friend is removed from the activity', async () => {
  const friend = activityItemSchema.parse({ id: 'panda', title: 'JollyPanda88' });
  const commands = {
    listChildActivity: ({ section }) => ({ items: section === 'friends' ? [friend] : [], nextCursor: null }),
    removeChildFriend: jest.fn(),
  };
  await renderAsParent(ChildActivityScreen, {
    params: { childId: 'koala', username: 'BraveKoala42' },
    commands,
  });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Friends' }));
  await pressButton('Remove JollyPanda88');
  await pressButton('Remove');

  expect(commands.removeChildFriend).toHaveBeenCalledWith({ childId: 'koala', friendId: 'panda' });
});

test('a photo of the signed form is sent after a preview', async () => {
  const submitSelfieForm = jest.fn();
  await renderAsParent(SelfieConsentScreen, {
    params: { childId: 'koala' },
    commands: { submitSelfieForm },
    services: { photoPicker: createFakePhotoPicker(async () => 'data:image/jpeg;base64,Zm9ybQ==') },
  });

  await pressButton('Take a photo');
  await pressButton('Send the form');

  expect(submitSelfieForm).toHaveBeenCalledWith({ childId: 'koala', photoBase64: 'Zm9ybQ==' });
});

describe('a confirmed action', () => {
  function renderDashboard(commands) {
    return renderAsParent(FamilyScreen, { commands: { requestConfirmationCode: () => null, ...commands } });
  }

  async function confirmAction(rowTitle, confirmLabel) {
    await pressButton(rowTitle);
    await pressButton('E-mail me a code');
    fireEvent.changeText(await screen.findByLabelText('Code from the e-mail'), '1234 5678');
    await pressButton(confirmLabel);
  }

  test('sends the typed code', async () => {
    const exportChildData = jest.fn();
    await renderDashboard({ exportChildData });

    await confirmAction('Export data', 'Send download link');

    await screen.findByText('Check your e-mail');
    expect(exportChildData).toHaveBeenCalledWith({ childId: 'koala', code: '12345678' });
  });

  test('keeps the typed code when the e-mail cannot be sent', async () => {
    await renderDashboard({ exportChildData: () => Promise.reject(new CommandError('emailUnavailable')) });

    await confirmAction('Export data', 'Send download link');

    await screen.findByText('We can’t send e-mail right now');
    expect(screen.getByDisplayValue('1234 5678')).toBeOnTheScreen();
  });

  test('reports a refused code beside its field', async () => {
    await renderDashboard({ deleteChildAccount: () => Promise.reject(new CommandError('codeInvalid')) });

    await confirmAction('Delete child account', 'Delete forever');

    expect(await screen.findByText(/That code didn’t work/)).toBeOnTheScreen();
  });

  test('that deletes the last child explains and then ends the parent’s session', async () => {
    const { services } = await renderDashboard({ deleteChildAccount: () => ({ isParentDeleted: true }) });

    await confirmAction('Delete child account', 'Delete forever');
    await screen.findByText(/your own account is deleted too/);
    await pressButton('Done');

    expect(services.parentAuthenticator.signOut).toHaveBeenCalled();
  });
});

describe('the idle timeout', () => {
  async function renderIdleTimeout(extendParentSession = () => null) {
    const Screen = () => (
      <IdleTimeout>
        <Text>Dashboard</Text>
        <ConfirmationForm confirmLabel="Confirm" />
      </IdleTimeout>
    );
    const { services } = await renderAsParent(Screen, {
      commands: { extendParentSession, requestConfirmationCode: () => null },
    });
    return services.parentAuthenticator.signOut;
  }

  const advanceMinutes = (minuteCount) => act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
  const touchScreen = () =>
    act(async () => fireEvent(screen.getByText('Dashboard'), 'startShouldSetResponderCapture'));

  test('signs out after 10 minutes without a touch', async () => {
    const signOut = await renderIdleTimeout();

    await advanceMinutes(10.1);

    expect(signOut).toHaveBeenCalled();
  });

  test('restarts on a touch', async () => {
    const signOut = await renderIdleTimeout();

    await advanceMinutes(9);
    await touchScreen();
    await advanceMinutes(9);

    expect(signOut).not.toHaveBeenCalled();
  });

  test('restarts on typing', async () => {
    const signOut = await renderIdleTimeout();
    await pressButton('E-mail me a code');
    const codeField = await screen.findByLabelText('Code from the e-mail');

    await advanceMinutes(9);
    fireEvent.changeText(codeField, '1234');
    await advanceMinutes(9);

    expect(signOut).not.toHaveBeenCalled();
  });

  test('counts time in the background, where timers stop', async () => {
    AppState.addEventListener.mockClear();
    const signOut = await renderIdleTimeout();

    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(signOut).toHaveBeenCalled();
  });

  test('is not restarted by a touch that comes after it has elapsed', async () => {
    const signOut = await renderIdleTimeout();

    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await touchScreen();

    expect(signOut).toHaveBeenCalled();
  });

  test('signs out when the server has ended the session', async () => {
    const signOut = await renderIdleTimeout(() => Promise.reject(new CommandError('sessionEnded')));

    await advanceMinutes(1);
    await touchScreen();

    expect(signOut).toHaveBeenCalled();
  });
});
