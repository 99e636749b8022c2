import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserSessionPersistence, getReactNativePersistence, inMemoryPersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBackendServices } from '@/services';
import { loadPendingPhoto } from '@/services/device/devicePhotoPicker';
import { deviceServices } from '@/services/device/deviceServices';

import { createEmulatorClient } from './createEmulatorClient';
import { getFunctionsUrl } from './endpoints';
import { createFakePush } from './fakes/createFakePush';
import { DevApp } from './menu/DevApp';
import { previewServices } from './preview/previewServices';
import { signInFromUrl } from './preview/signInFromUrl';

const isPreview = Platform.OS === 'web';
// The emulators run on the machine that served the bundle.
const host = isPreview ? location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
// Session storage gives each browser tab a sign-in of its own.
const persistence = isPreview ? browserSessionPersistence : getReactNativePersistence(AsyncStorage);

const services = {
  ...createBackendServices(
    createEmulatorClient('member', host, persistence),
    createEmulatorClient('parent', host, inMemoryPersistence),
    getFunctionsUrl(host),
  ),
  ...(isPreview ? previewServices : deviceServices),
  push: createFakePush(),
};

if (isPreview) signInFromUrl(services);
else loadPendingPhoto();
registerRootComponent(() => createElement(DevApp, { services, host }));
