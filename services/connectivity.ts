import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange` with the current state, and again whenever it changes. */
export function watchConnectivity(onChange: (isOnline: boolean) => void): () => void {
  // The default reachability check would contact a third party from a child's device.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
