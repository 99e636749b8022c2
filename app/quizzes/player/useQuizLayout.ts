import { useWindowDimensions } from 'react-native';

const LAYOUTS = {
  compact: { pictureSize: 56, optionPictureSize: 36, optionHeight: 84, questionVariant: 'button' },
  regular: { pictureSize: 112, optionPictureSize: 64, optionHeight: 144, questionVariant: 'title' },
} as const;

const MIN_REGULAR_HEIGHT = 740;

/** Returns the sizes at which a question and its four answers fit on the screen together. */
export function useQuizLayout(): (typeof LAYOUTS)[keyof typeof LAYOUTS] {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT ? LAYOUTS.compact : LAYOUTS.regular;
}
