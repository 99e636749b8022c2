import { act, screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { createStore } from '@/store';
import { startSession } from '@/store/sessionLifecycle';
import { sessionEnded } from '@/store/sessionSlice';
import { createTestServices, renderScreen } from '@/tests/support/renderScreen';

import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function submitChildCode(verifySignInCode, { code = '1234 5678', services } = {}) {
  const result = await renderScreen(SignInScreen, {
    account: null,
    params: { kind: 'child' },
    commands: { verifySignInCode },
    services,
  });
  await userEvent.paste(screen.getByLabelText('Your Doodlecove name'), ' @brave koala42');
  await pressButton('I already have a code');
  await userEvent.paste(screen.getByLabelText('Code'), code);
  await pressButton('Sign in');
  return result;
}

test('the name and code are normalized', async () => {
  const verifySignInCode = jest.fn(async () => ({ token: 'token' }));

  await submitChildCode(verifySignInCode);

  expect(verifySignInCode).toHaveBeenCalledWith({
    login: { kind: 'child', username: 'bravekoala42' },
    code: '12345678',
  });
});

test.each([
  ['codeInvalid', 'That code didn’t work'],
  ['banned', 'This account is closed'],
  ['unreachable', 'Can’t connect'],
])('%s shows its reason', async (code, expectedTitle) => {
  await submitChildCode(() => Promise.reject(new CommandError(code)));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a slow request offers a retry after 10 seconds', async () => {
  await submitChildCode(() => new Promise(() => {}));
  await screen.findByLabelText('Loading');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('an empty code is not sent', async () => {
  const { services } = await submitChildCode(jest.fn(), { code: ' ' });

  expect(screen.getByText('Type the code first.')).toBeOnTheScreen();
  expect(services.sendCommand).not.toHaveBeenCalled();
});

test('a retry after a failed token exchange does not send the used code again', async () => {
  const verifySignInCode = jest.fn(async () => ({ token: 'token' }));
  const signIn = jest.fn().mockRejectedValueOnce(new CommandError('unreachable'));
  await submitChildCode(verifySignInCode, { services: { memberAuthenticator: { signIn } } });
  await screen.findByText('Can’t connect');

  await pressButton('Sign in');

  expect(verifySignInCode).toHaveBeenCalledTimes(1);
  expect(signIn.mock.calls).toEqual([['token'], ['token']]);
});

test('a parent signs in beside the member, not instead', async () => {
  const commands = { requestSignInCode: () => null, verifySignInCode: () => ({ token: 'parent-token' }) };
  const { services } = await renderScreen(SignInScreen, { params: { kind: 'parent' }, commands });

  await userEvent.paste(screen.getByLabelText('Your e-mail'), 'mom@home.example');
  await pressButton('E-mail me a code');
  await userEvent.paste(await screen.findByLabelText('Code'), '12345678');
  await pressButton('Sign in');

  expect(services.parentAuthenticator.signIn).toHaveBeenCalledWith('parent-token');
  expect(services.memberAuthenticator.signIn).not.toHaveBeenCalled();
});

test('Welcome says why the session ended', async () => {
  const { store } = await renderScreen(WelcomeScreen, { account: null });

  act(() => void store.dispatch(sessionEnded('accountDeleted')));

  expect(screen.getByText('This account was deleted')).toBeOnTheScreen();
});

test('a device whose storage cannot be read still opens', async () => {
  const sessionStorage = { getItem: () => Promise.reject(new Error('The database is corrupt.')) };
  const services = { ...createTestServices(), sessionStorage };
  services.memberAuthenticator.watchUserId.mockImplementation((onChange) => onChange(null));
  const store = createStore(services);

  await store.dispatch(startSession());

  expect(store.getState().session.isRestoring).toBe(false);
});
