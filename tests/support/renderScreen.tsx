import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/ui/Toast';
import { AccessibilityProvider } from '@/context/AccessibilityContext';
import { AccountContext } from '@/context/AccountContext';
import { ServicesContext } from '@/context/ServicesContext';
import { createFakeMediaStore } from '@/dev/fakes/createFakeMediaStore';
import { createFakePhotoPicker } from '@/dev/fakes/createFakePhotoPicker';
import { createFakePush } from '@/dev/fakes/createFakePush';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { COMMANDS } from '@/domain/commands';
import { parseRequest } from '@/domain/errors';
import { createStore } from '@/store';
import { accountReceived } from '@/store/sessionSlice';

import { buildAccount } from './samples';

const Stack = createNativeStackNavigator();

function createFakeAuthenticator() {
  return {
    signIn: jest.fn(async () => {}),
    signOut: jest.fn(async () => {}),
    watchUserId: jest.fn(() => () => {}),
  };
}

/**
 * Returns services with no backend. `commands` maps a command's name to its handler. A test replaces
 * Firestore queries with `jest.mock('@/services/<feature>')`.
 */
export function createTestServices(commands = {}) {
  const fileStore = createMemoryFileStore();
  return {
    firestore: {},
    functionsUrl: 'https://functions.example',
    sendCommand: jest.fn(async (name, request) => {
      const parsedRequest = parseRequest(COMMANDS[name].request, request);
      return (await commands[name](parsedRequest)) ?? null;
    }),
    mediaStore: createFakeMediaStore(fileStore),
    memberAuthenticator: createFakeAuthenticator(),
    parentAuthenticator: createFakeAuthenticator(),
    sessionStorage: AsyncStorage,
    fileStore,
    photoPicker: createFakePhotoPicker(),
    push: createFakePush(),
    WebFrame: jest.fn(() => null),
  };
}

/** Returns a `LiveQuery` that delivers `value` at once. */
export function createLiveResult(value) {
  return ({ onData }) => {
    onData(value);
    return () => {};
  };
}

/** Renders one screen as `account`. `onNavigate(name, params)` records where it tries to go. */
export async function renderScreen(
  Screen,
  { account = buildAccount(), params, commands, services: overrides } = {},
) {
  const services = { ...createTestServices(commands), ...overrides };
  const store = createStore(services);
  if (account) store.dispatch(accountReceived(account));
  const onNavigate = jest.fn();

  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <AccessibilityProvider>
            <AccountContext value={account}>
              <NavigationContainer
                onUnhandledAction={({ type, payload }) => onNavigate(payload?.name ?? type, payload?.params)}
              >
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </AccountContext>
            <ToastHost />
          </AccessibilityProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  return { services, store, onNavigate };
}
