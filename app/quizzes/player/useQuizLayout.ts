import { useWindowDimensions } from 'react-native';

const LAYOUTS = {
  compact: {
    pictureSize: 64,
    optionPictureSize: 44,
    optionHeight: 92,
    questionVariant: 'button',
    optionVariant: 'secondaryStrong',
  },
  regular: {
    pictureSize: 112,
    optionPictureSize: 72,
    optionHeight: 150,
    questionVariant: 'title',
    optionVariant: 'bodyStrong',
  },
  large: {
    pictureSize: 176,
    optionPictureSize: 160,
    optionHeight: 300,
    questionVariant: 'display',
    optionVariant: 'title',
  },
} as const;

const MIN_REGULAR_HEIGHT = 800;
const MIN_LARGE_HEIGHT = 1100;

/** Returns the sizes at which a question and its four answers fit on the screen together. */
export function useQuizLayout(): (typeof LAYOUTS)[keyof typeof LAYOUTS] {
  const { height } = useWindowDimensions();
  if (height >= MIN_LARGE_HEIGHT) return LAYOUTS.large;
  return height < MIN_REGULAR_HEIGHT ? LAYOUTS.compact : LAYOUTS.regular;
}
