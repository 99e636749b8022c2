import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '..';

import { deviceFileStore } from './deviceFileStore';
import { devicePhotoPicker } from './devicePhotoPicker';
import { DeviceWebFrame } from './DeviceWebFrame';

export const deviceServices: DeviceServices = {
  sessionStorage: AsyncStorage,
  fileStore: deviceFileStore,
  photoPicker: devicePhotoPicker,
  WebFrame: DeviceWebFrame,
};
