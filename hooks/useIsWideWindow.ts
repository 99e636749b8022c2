import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 720;

/** Whether the window has room for the two columns of the moderator console's tablet layouts. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
}
