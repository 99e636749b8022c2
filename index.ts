import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence, inMemoryPersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/app/App';
import { MissingConfigurationApp } from '@/app/MissingConfigurationApp';
import { createBackendServices, type Services } from '@/services';
import { loadPendingPhoto } from '@/services/device/devicePhotoPicker';
import { deviceServices } from '@/services/device/deviceServices';
import { createFirebaseClient, type FirebaseSettings } from '@/services/firebase/createFirebaseClient';
import { readFirebaseSettings } from '@/services/firebase/readFirebaseSettings';
import { createInAppPush } from '@/services/push';

function createServices(settings: FirebaseSettings): Services {
  const memberClient = createFirebaseClient('member', settings, getReactNativePersistence(AsyncStorage));
  const parentClient = createFirebaseClient('parent', settings, inMemoryPersistence);
  return {
    ...createBackendServices(memberClient, parentClient, settings.functionsUrl),
    ...deviceServices,
    push: createInAppPush(memberClient),
  };
}

// Expo inlines a variable only where its full name is spelled out.
const settings = readFirebaseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});

const rootElement =
  'missingNames' in settings
    ? createElement(MissingConfigurationApp, settings)
    : createElement(App, { services: createServices(settings) });

loadPendingPhoto();
registerRootComponent(() => rootElement);
