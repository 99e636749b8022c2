import { act, render, screen, userEvent } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';
import { CommandError } from '@/domain/errors';
import { watchAccount } from '@/services/session';
import { createTestServices } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { App } from './App';
import { AppShell } from './AppShell';
import { MissingConfigurationApp } from './MissingConfigurationApp';

jest.mock('@/services/session');
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

const PENDING_ACCOUNT = buildAccount({ status: 'pending_consent', consent: null, consentEmailState: 'sent' });

/** Starts the app, and returns functions that play Firebase's part. */
async function startApp() {
  const services = createTestServices();
  let accountObserver;
  watchAccount.mockReturnValue((observer) => {
    accountObserver = observer;
    return () => {};
  });
  const { unmount } = render(<App services={services} />);
  await act(async () => {});
  const [[onUserId]] = services.memberAuthenticator.watchUserId.mock.calls;
  return {
    services,
    unmount,
    restoreSignIn: (userId) => act(async () => onUserId(userId)),
    receiveAccount: (account) => act(async () => accountObserver.onData(account)),
    failListener: (code) => act(async () => accountObserver.onError(new CommandError(code), true)),
  };
}

async function startAppAs(account) {
  const app = await startApp();
  await app.restoreSignIn(account.id);
  await app.receiveAccount(account);
  return app;
}

test('a fresh install opens Welcome', async () => {
  const app = await startApp();

  await app.restoreSignIn(null);

  expect(screen.getByRole('button', { name: 'Let’s go!' })).toBeOnTheScreen();
});

test('a pending child sees Consent Wait', async () => {
  await startAppAs(PENDING_ACCOUNT);

  expect(screen.getByText('Waiting for your grown-up')).toBeOnTheScreen();
});

test('Consent Wait reports an e-mail that has not gone out', async () => {
  await startAppAs({ ...PENDING_ACCOUNT, consentEmailState: 'delayed' });

  expect(screen.getByText('E-mail not sent yet')).toBeOnTheScreen();
});

test('the cached account opens before the sign-in is restored', async () => {
  (await startAppAs(PENDING_ACCOUNT)).unmount();

  await startApp();

  expect(screen.getByText('Waiting for your grown-up')).toBeOnTheScreen();
});

test('a ban signs the user out and says why', async () => {
  const app = await startAppAs(PENDING_ACCOUNT);

  await app.receiveAccount({ ...PENDING_ACCOUNT, status: 'banned' });

  expect(app.services.memberAuthenticator.signOut).toHaveBeenCalled();
  expect(screen.getByText('This account is closed')).toBeOnTheScreen();
});

test('a declined account is explained', async () => {
  const app = await startAppAs(PENDING_ACCOUNT);

  await app.receiveAccount(null);

  expect(screen.getByText('Not this time')).toBeOnTheScreen();
});

test('a revoked session signs the user out', async () => {
  const app = await startAppAs(PENDING_ACCOUNT);

  await app.failListener('forbidden');

  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
});

test('a lost connection keeps the user signed in', async () => {
  const app = await startAppAs(PENDING_ACCOUNT);

  await app.failListener('unreachable');

  expect(screen.getByText('Waiting for your grown-up')).toBeOnTheScreen();
});

test('a build without settings names the missing variables', async () => {
  render(<MissingConfigurationApp missingNames={['EXPO_PUBLIC_FUNCTIONS_URL']} />);

  expect(await screen.findByText(/EXPO_PUBLIC_FUNCTIONS_URL/)).toBeOnTheScreen();
});

describe('a render error', () => {
  let isBroken;

  function Content() {
    if (isBroken) throw new Error('Content failed to render.');
    return <AppText>Recovered</AppText>;
  }

  beforeEach(async () => {
    isBroken = true;
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    render(
      <AppShell>
        <Content />
      </AppShell>,
    );
    await act(async () => {});
    consoleError.mockRestore();
  });

  test('shows a friendly screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    isBroken = false;

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
