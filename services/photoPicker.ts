export type PhotoSource = 'camera' | 'library';

export type CameraFacing = 'front' | 'back';

/** `undetermined` means that the system can still ask the user. */
type PhotoPermission = 'granted' | 'denied' | 'undetermined';

type PhotoResult =
  /** `photoUri` is the data URI of an upright JPEG square of `ARTWORK_SIZE` pixels, without metadata. */
  { status: 'picked'; photoUri: string } | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Never prompts. */
  getPermission: (source: PhotoSource) => Promise<PhotoPermission>;
  /** Asks for permission if needed, and leaves no file behind. Rejects when the photo cannot be read. */
  pickPhoto: (source: PhotoSource, facing?: CameraFacing) => Promise<PhotoResult>;
  /** Resolves, once, to the photo of a pick during which Android destroyed the activity, and else to null. */
  takePendingPhoto: () => Promise<string | null>;
}
