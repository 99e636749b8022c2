import { usePhotoSource } from './usePhotoSource';

/**
 * Returns the function that picks a square JPEG data URI from the library, or undefined when the
 * library is denied. It resolves to null when the user cancels, and rejects with `photoInvalid`.
 */
export function useBackgroundPhoto(): (() => Promise<string | null>) | undefined {
  const { isDenied, pickPhoto } = usePhotoSource('library');
  return isDenied ? undefined : pickPhoto;
}
