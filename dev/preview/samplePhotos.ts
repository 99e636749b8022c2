// tests/fixtures/photos/README.md holds the credits.
import { Asset } from 'expo-asset';

import { ARTWORK_SIZE } from '@/domain/artwork/limits';
import coffee from '@/tests/fixtures/photos/no-face-coffee.jpg';
import rocket from '@/tests/fixtures/photos/no-face-rocket.jpg';
import oneFace from '@/tests/fixtures/photos/one-face.jpg';
import twoFaces from '@/tests/fixtures/photos/two-faces.jpg';

export interface SamplePhoto {
  label: string;
  source: number;
  fit: 'cover' | 'contain';
}

export const SAMPLE_PHOTOS: SamplePhoto[] = [
  { label: 'One face', source: oneFace, fit: 'cover' },
  // A center crop would cut both faces in half.
  { label: 'Two faces', source: twoFaces, fit: 'contain' },
  { label: 'Rocket', source: rocket, fit: 'cover' },
  { label: 'Coffee', source: coffee, fit: 'cover' },
];

/** Returns the sample as the phone's picker would: a square JPEG data URI. */
export async function renderSamplePhoto({ source, fit }: SamplePhoto): Promise<string> {
  const image = new Image();
  image.src = Asset.fromModule(source).uri;
  await image.decode();

  const fittedSide =
    fit === 'cover' ? Math.min(image.width, image.height) : Math.max(image.width, image.height);
  const width = (image.width * ARTWORK_SIZE) / fittedSide;
  const height = (image.height * ARTWORK_SIZE) / fittedSide;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
  });
  canvas
    .getContext('2d')
    ?.drawImage(image, (ARTWORK_SIZE - width) / 2, (ARTWORK_SIZE - height) / 2, width, height);
  return canvas.toDataURL('image/jpeg', 0.85);
}
