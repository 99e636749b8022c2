// Native modules have no implementation under Jest; each is replaced by its package's own mock.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These ship no usable mock.
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: jest.fn() };
  return { useAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
// The icon font loads asynchronously, which would update state after a test ends.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

require('react-native-reanimated').setUpTests();

afterEach(() => require('@react-native-async-storage/async-storage').clear());

// RTK Query, toasts and retries leave timers behind, which would fire after the test has ended.
jest.useFakeTimers({ advanceTimers: true });
afterEach(() => jest.clearAllTimers());
