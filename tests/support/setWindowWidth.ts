import { Dimensions } from 'react-native';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 820;

/** Jest's default window is 750 pt wide, which gets the tablet layouts. */
export function setWindowWidth(width: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
}
