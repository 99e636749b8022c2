import type { FirebaseSettings } from './createFirebaseClient';

interface FirebaseVariables {
  EXPO_PUBLIC_FIREBASE_API_KEY: string | undefined;
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: string | undefined;
  EXPO_PUBLIC_FIREBASE_APP_ID: string | undefined;
  EXPO_PUBLIC_FUNCTIONS_URL: string | undefined;
}

/** Returns the settings, or the names of the variables that are empty. */
export function readFirebaseSettings(
  variables: FirebaseVariables,
): FirebaseSettings | { missingNames: string[] } {
  const missingNames = Object.entries(variables).flatMap(([name, value]) => (value?.trim() ? [] : [name]));
  if (missingNames.length > 0) return { missingNames };

  const getValue = (name: keyof FirebaseVariables): string => variables[name]?.trim() ?? '';
  return {
    options: {
      apiKey: getValue('EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: getValue('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
      appId: getValue('EXPO_PUBLIC_FIREBASE_APP_ID'),
    },
    functionsUrl: getValue('EXPO_PUBLIC_FUNCTIONS_URL').replace(/\/$/, ''),
  };
}
