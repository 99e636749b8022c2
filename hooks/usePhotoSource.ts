import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { CommandError } from '@/domain/errors';
import type { CameraFacing, PhotoSource } from '@/services/photoPicker';

interface PhotoSourceState {
  isDenied: boolean;
  /** Resolves to null when the user cancels or denies the permission. Rejects with `photoInvalid`. */
  pickPhoto: () => Promise<string | null>;
}

/** Reads the permission again in the foreground, because it can change in the system's settings. */
export function usePhotoSource(source: PhotoSource, facing?: CameraFacing): PhotoSourceState {
  const { photoPicker } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const readPermission = async (): Promise<void> => {
      const permission = await photoPicker.getPermission(source).catch(() => 'undetermined');
      // After a first refusal Android can ask again; the refusal holds while this screen is open.
      if (permission !== 'undetermined') setIsDenied(permission === 'denied');
    };
    void readPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [photoPicker, source]);

  const pickPhoto = async (): Promise<string | null> => {
    const result = await photoPicker.pickPhoto(source, facing).catch((error: unknown) => {
      throw new CommandError('photoInvalid', String(error));
    });
    setIsDenied(result.status === 'denied');
    return result.status === 'picked' ? result.photoUri : null;
  };

  return { isDenied, pickPhoto };
}
