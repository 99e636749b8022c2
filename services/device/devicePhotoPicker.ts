import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { ARTWORK_SIZE } from '@/domain/artwork/limits';

import type { CameraFacing, PhotoPicker } from '../photoPicker';

const JPEG_QUALITY = 0.85;

/** The directories in the cache where expo-image-picker and expo-image-manipulator write. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

const SOURCES = {
  camera: {
    getPermission: () => ImagePicker.getCameraPermissionsAsync(),
    requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
    launch: (facing: CameraFacing) =>
      ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType: ImagePicker.CameraType[facing] }),
  },
  library: {
    getPermission: () => ImagePicker.getMediaLibraryPermissionsAsync(),
    // The system picker returns one photo without a permission. A request would ask for the whole library.
    requestPermission: async () => true,
    launch: () => ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }),
  },
};

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function deleteCachedPhotos(): void {
  for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

/** Decoding converts HEIC and applies the EXIF rotation, so the size comes from the decoded image. */
async function saveCenterSquare(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const photo = await context.renderAsync();
    nativeObjects.push(photo);
    const scale = ARTWORK_SIZE / Math.min(photo.width, photo.height);
    const width = Math.round(photo.width * scale);
    const height = Math.round(photo.height * scale);
    // Resizing before cropping avoids a second bitmap of up to 48 megapixels.
    context.resize({ width, height }).crop({
      originX: Math.floor((width - ARTWORK_SIZE) / 2),
      originY: Math.floor((height - ARTWORK_SIZE) / 2),
      width: ARTWORK_SIZE,
      height: ARTWORK_SIZE,
    });
    const square = await context.renderAsync();
    nativeObjects.push(square);
    return await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

/** Resolves to the data URI of `asset`, or to null without one. Deletes every cached photo. */
async function convertAsset(asset: ImagePicker.ImagePickerAsset | undefined): Promise<string | null> {
  try {
    return asset ? `data:image/jpeg;base64,${(await saveCenterSquare(asset.uri)).base64}` : null;
  } finally {
    // The asset is the picker's copy, never the library's original. iOS may put it outside the directories.
    if (asset) deleteIfPresent(new File(asset.uri));
    deleteCachedPhotos();
  }
}

async function readPendingPhoto(): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return convertAsset(result && 'assets' in result ? result.assets?.[0] : undefined).catch(() => null);
}

let launchPhoto: Promise<string | null> | null = null;

/** Runs at launch. It moves a photo that the previous process left into memory, so that no file stays. */
export function loadPendingPhoto(): void {
  launchPhoto = readPendingPhoto();
}

/** Before Android 10 the camera asks for the storage permission too, and rejects if it is refused. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

export const devicePhotoPicker: PhotoPicker = {
  getPermission: async (source) => {
    const { granted, canAskAgain } = await SOURCES[source].getPermission();
    if (granted) return 'granted';
    // Android also reports an expired one-time permission as denied, and then lets the app ask again.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  pickPhoto: async (source, facing = 'front') => {
    if (!(await SOURCES[source].requestPermission())) return { status: 'denied' };
    try {
      const photoUri = await convertAsset((await SOURCES[source].launch(facing)).assets?.[0]);
      return photoUri === null ? { status: 'canceled' } : { status: 'picked', photoUri };
    } catch (error) {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },

  takePendingPhoto: async () => {
    const photo = launchPhoto;
    launchPhoto = null;
    // The process can outlive its activity, and then there is no launch.
    return (await photo) ?? readPendingPhoto();
  },
};
