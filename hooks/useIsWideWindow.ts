import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 720;

/** Whether the window is as wide as a tablet's, which has room for two columns. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
}
