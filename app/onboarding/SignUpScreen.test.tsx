import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { recordChildAnswer } from '@/services/ageGate';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { ConsentWaitScreen } from './ConsentWaitScreen';
import { SignUpScreen } from './SignUpScreen';

const NOW = Date.UTC(2027, 5, 15);

beforeEach(() => jest.setSystemTime(NOW));

function renderSignUp(signUp = jest.fn(async () => ({ token: 'token', recoveryCode: null }))) {
  return renderScreen(SignUpScreen, { account: null, commands: { signUp } });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function enterBirthYear(year) {
  await userEvent.press(screen.getByRole('radio', { name: 'March' }));
  await userEvent.paste(screen.getByLabelText('Year'), year);
  await pressButton('Next');
}

async function submitParentEmail(email) {
  await enterBirthYear('2017');
  await pressButton('That’s me!');
  await userEvent.paste(screen.getByLabelText('Your grown-up’s e-mail'), email);
  await pressButton('Ask my grown-up');
}

test('the age screen presets no month', async () => {
  await renderSignUp();

  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

test('a birth year in the future is refused', async () => {
  await renderSignUp();

  await enterBirthYear('2031');

  expect(screen.getByText('That birthday doesn’t look right')).toBeOnTheScreen();
});

test('a 15-year-old is offered the parent sign-in', async () => {
  await renderSignUp();

  await enterBirthYear('2012');

  expect(screen.getByRole('button', { name: 'Sign in as a parent' })).toBeOnTheScreen();
});

test('a 13-year-old sees the recovery code before being signed in', async () => {
  const { services } = await renderSignUp(async () => ({ token: 'token', recoveryCode: 'ABCD EFGH JKLM' }));

  await enterBirthYear('2014');
  await pressButton('That’s me!');

  expect(await screen.findByText('ABCD EFGH JKLM')).toBeOnTheScreen();
  expect(services.memberAuthenticator.signIn).not.toHaveBeenCalled();
});

test('a 13-year-old is asked for a parent after an under-13 answer on the device', async () => {
  await recordChildAnswer(NOW - 1000);
  await renderSignUp();

  await enterBirthYear('2014');
  await pressButton('That’s me!');

  expect(screen.getByLabelText('Your grown-up’s e-mail')).toBeOnTheScreen();
});

test('a malformed e-mail is explained and kept', async () => {
  await renderSignUp();

  await submitParentEmail('mom@home');

  expect(await screen.findByText(/That e-mail doesn’t look right/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('mom@home')).toBeOnTheScreen();
});

test('a taken username returns to the name step', async () => {
  await renderSignUp(jest.fn().mockRejectedValue(new CommandError('usernameTaken')));

  await submitParentEmail('mom@home.example');

  expect(await screen.findByText('Someone just took that name')).toBeOnTheScreen();
  expect(screen.getByText('Pick your new name')).toBeOnTheScreen();
});

test('a retry after a lost connection repeats the same request', async () => {
  const signUp = jest.fn().mockRejectedValue(new CommandError('unreachable'));
  await renderSignUp(signUp);
  await submitParentEmail('mom@home.example');
  await screen.findByText('Can’t connect');

  await pressButton('Ask my grown-up');

  expect(signUp.mock.calls[1]).toEqual(signUp.mock.calls[0]);
});

test('a retry with a changed address is a new request', async () => {
  const signUp = jest.fn().mockRejectedValue(new CommandError('unreachable'));
  await renderSignUp(signUp);
  await submitParentEmail('mom@home.example');
  await screen.findByText('Can’t connect');

  await userEvent.paste(screen.getByLabelText('Your grown-up’s e-mail'), 'dad@home.example');
  await pressButton('Ask my grown-up');

  expect(signUp.mock.calls[1][0].requestId).not.toBe(signUp.mock.calls[0][0].requestId);
});

test('an under-13 answer still counts when the device’s storage is full', async () => {
  await renderSignUp();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  await enterBirthYear('2017');
  await pressButton('Back');

  await enterBirthYear('2014');
  await pressButton('That’s me!');

  expect(screen.getByLabelText('Your grown-up’s e-mail')).toBeOnTheScreen();
});

describe('Consent Wait', () => {
  function renderConsentWait(consentEmailState, commands = {}) {
    const account = buildAccount({ status: 'pending_consent', consent: null, consentEmailState });
    return renderScreen(ConsentWaitScreen, { account, commands });
  }

  test.each([
    ['sent', /^We e-mailed your grown-up/],
    ['delayed', /hasn’t gone out yet/],
    ['bounced', /address didn’t work/],
  ])('describes an e-mail that is %s', async (consentEmailState, expectedText) => {
    await renderConsentWait(consentEmailState);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says when a resend did not go out', async () => {
    await renderConsentWait('delayed', { resendConsentRequest: () => ({ isSent: false }) });

    await pressButton('Send it again');

    expect(await screen.findByText('That e-mail didn’t go out')).toBeOnTheScreen();
  });
});
