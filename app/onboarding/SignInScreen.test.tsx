import { act, screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { renderScreen } from '@/tests/support/renderScreen';

import { SignInScreen } from './SignInScreen';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function submitChildCode(verifySignInCode) {
  const result = await renderScreen(SignInScreen, {
    account: null,
    params: { kind: 'child' },
    commands: { verifySignInCode },
  });
  await userEvent.paste(screen.getByLabelText('Your Doodlecove name'), ' @brave koala42');
  await pressButton('I already have a code');
  await userEvent.paste(screen.getByLabelText('Code'), '1234 5678');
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
