import { mockStoredPaths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker, loadPendingPhoto } from './devicePhotoPicker';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-file-system', () => {
  const mockStoredPaths = new Set();
  function Entry(...segments) {
    const path = segments.join('/');
    return { exists: mockStoredPaths.has(path), delete: () => mockStoredPaths.delete(path) };
  }
  return { mockStoredPaths, File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

let context;

beforeEach(() => {
  const image = {
    width: 6048,
    height: 8064,
    release: jest.fn(),
    saveAsync: async () => ({ base64: 'AAAA' }),
  };
  context = {
    resize: jest.fn(() => context),
    crop: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'cache/photo.heic' }] });
  for (const path of ['cache/photo.heic', 'cache/ImagePicker', 'cache/ImageManipulator'])
    mockStoredPaths.add(path);
});

test('a photo is returned as a JPEG data URI', async () => {
  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({
    status: 'picked',
    photoUri: 'data:image/jpeg;base64,AAAA',
  });
});

test('a 48-megapixel photo is reduced to its center square of 1080 px', async () => {
  await devicePhotoPicker.pickPhoto('camera');

  expect(context.resize).toHaveBeenCalledWith({ width: 1080, height: 1440 });
  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 180, width: 1080, height: 1080 });
});

test('a picked photo leaves no file', async () => {
  await devicePhotoPicker.pickPhoto('camera');

  expect([...mockStoredPaths]).toEqual([]);
});

test('an unreadable photo leaves no file', async () => {
  context.renderAsync.mockRejectedValue(new Error('Decoding failed.'));

  await expect(devicePhotoPicker.pickPhoto('camera')).rejects.toThrow('Decoding failed.');

  expect([...mockStoredPaths]).toEqual([]);
});

test('a canceled camera is reported', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'canceled' });
});

test('a refused permission is reported', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('a refused storage permission before Android 10 is reported', async () => {
  const error = Object.assign(new Error('User rejected permissions'), {
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  ImagePicker.launchCameraAsync.mockRejectedValue(error);

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('a photo that is pending at launch is returned once', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/photo.heic' }] });

  loadPendingPhoto();

  expect(await devicePhotoPicker.takePendingPhoto()).toBe('data:image/jpeg;base64,AAAA');
  expect(await devicePhotoPicker.takePendingPhoto()).toBeNull();
});

test('a launch deletes the cached photos', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/photo.heic' }] });

  loadPendingPhoto();
  await jest.advanceTimersByTimeAsync(0);

  expect([...mockStoredPaths]).toEqual([]);
});

test('a denied or restricted library reads as denied', async () => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await devicePhotoPicker.getPermission('library')).toBe('denied');
});

test('a library photo is picked without a request for the whole library', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'cache/photo.heic' }] });

  expect(await devicePhotoPicker.pickPhoto('library')).toMatchObject({ status: 'picked' });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j reads as %s', async (response, expectedPermission) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await devicePhotoPicker.getPermission('camera')).toBe(expectedPermission);
});
