import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { useFeedback } from './useFeedback';

test('sound effects mix with the audio of other apps', () => {
  renderHook(() => useFeedback('pop'));

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
  });
});
