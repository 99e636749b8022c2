import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { isInQuietWindow } from '@/domain/accounts/quietHours';

import { selfieCameraRequest } from './selfieCameraRequest';

/**
 * Reopens Selfie with its photo after Android has ended the app behind the camera. Any other photo is dropped,
 * and so is one in quiet hours, when Selfie would cover the Quiet Hours screen.
 */
export function useResumeSelfie(): void {
  const navigation = useNavigation();
  const { photoPicker } = useServices();
  const { id: userId, quietWindow } = useAccount();
  const isQuietTime = useEffectEvent(() => isInQuietWindow(quietWindow, Date.now()));

  useEffect(() => {
    const resumeSelfie = async (): Promise<void> => {
      const photoUri = await photoPicker.takePendingPhoto();
      const request = await selfieCameraRequest.read(userId);
      if (!request) return;
      await selfieCameraRequest.remove(userId);
      if (photoUri && !isQuietTime()) navigation.navigate('Selfie', { ...request, photoUri });
    };
    // After a storage failure the child takes the photo again.
    resumeSelfie().catch(() => {});
  }, [navigation, photoPicker, userId]);
}
