import { readFirebaseSettings } from './readFirebaseSettings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example/ ',
};

test('empty and absent variables are named', () => {
  const settings = readFirebaseSettings({
    ...VARIABLES,
    EXPO_PUBLIC_FIREBASE_API_KEY: ' ',
    EXPO_PUBLIC_FIREBASE_APP_ID: undefined,
  });

  expect(settings).toEqual({ missingNames: ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_APP_ID'] });
});

test('the functions URL loses its trailing slash and spaces', () => {
  expect(readFirebaseSettings(VARIABLES).functionsUrl).toBe('https://functions.example');
});
