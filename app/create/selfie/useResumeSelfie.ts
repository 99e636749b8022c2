import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';

import { selfieCameraRequest } from './selfieCameraRequest';

/** Reopens Selfie with its photo after Android has ended the app behind the camera. Any other photo is dropped. */
export function useResumeSelfie(): void {
  const navigation = useNavigation();
  const { photoPicker } = useServices();
  const userId = useAccount().id;

  useEffect(() => {
    const resumeSelfie = async (): Promise<void> => {
      const photoUri = await photoPicker.takePendingPhoto();
      const request = await selfieCameraRequest.read(userId);
      if (!request) return;
      await selfieCameraRequest.remove(userId);
      if (photoUri) navigation.navigate('Selfie', { ...request, photoUri });
    };
    // After a storage failure the child takes the photo again.
    resumeSelfie().catch(() => {});
  }, [navigation, photoPicker, userId]);
}
