import { act, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { QuietHoursScreen } from './QuietHoursScreen';
import { useQuietHoursScreen } from './useQuietHoursScreen';

function buildQuietAccount(startOffsetMs) {
  const startsAt = Date.now() + startOffsetMs;
  return buildAccount({ quietWindow: { startsAt, endsAt: startsAt + 120_000 } });
}

test('the screen opens when the quiet window starts', async () => {
  function OpenScreen() {
    useQuietHoursScreen();
    return null;
  }
  const { onNavigate } = await renderScreen(OpenScreen, { account: buildQuietAccount(60_000) });
  expect(onNavigate).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(onNavigate).toHaveBeenCalledWith('QuietHours', undefined);
});

test('the screen closes when the quiet window ends', async () => {
  const { onNavigate } = await renderScreen(QuietHoursScreen, { account: buildQuietAccount(0) });

  await act(() => jest.advanceTimersByTimeAsync(121_000));

  expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
});

test('the grown-ups’ sign-in stays reachable', async () => {
  const { onNavigate } = await renderScreen(QuietHoursScreen, { account: buildQuietAccount(0) });

  await userEvent.press(screen.getByRole('button', { name: 'For grown-ups' }));

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { kind: 'parent' });
});
