import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useReducedMotion } from 'react-native-reanimated';

import { GifOverlay } from './GifOverlay';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn(), setUpTests: jest.fn() }));

const PLACEMENTS = [{ gifId: 'wow', x: 540, y: 540, size: 540, rotation: 0 }];

test.each([
  ['plays by default', false, true],
  ['stays still when motion is reduced', true, false],
])('a GIF %s', (_, isMotionReduced, expected) => {
  useReducedMotion.mockReturnValue(isMotionReduced);

  render(<GifOverlay placements={PLACEMENTS} />);

  expect(screen.UNSAFE_getByType(Image).props.autoplay).toBe(expected);
});
