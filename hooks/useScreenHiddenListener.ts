import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onHidden` when another screen opens over this one, or the app leaves the foreground. */
export function useScreenHiddenListener(onHidden: () => void): void {
  const navigation = useNavigation();
  const handleHidden = useEffectEvent(onHidden);

  useEffect(() => navigation.addListener('blur', () => handleHidden()), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && handleHidden());
    return () => subscription.remove();
  }, []);
}
