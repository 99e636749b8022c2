import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsQuietTime } from './useIsQuietTime';

/** Opens `QuietHours` over the current screen, which stays mounted and so keeps unfinished work. */
export function useQuietHoursScreen(): void {
  const navigation = useNavigation();
  const isQuietTime = useIsQuietTime();
  useEffect(() => {
    if (isQuietTime) navigation.navigate('QuietHours');
  }, [isQuietTime, navigation]);
}
