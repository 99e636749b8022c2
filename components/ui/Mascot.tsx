import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import cheer from '@/assets/images/ollo/cheer.webp';
import oops from '@/assets/images/ollo/oops.webp';
import paint from '@/assets/images/ollo/paint.webp';
import sleep from '@/assets/images/ollo/sleep.webp';
import think from '@/assets/images/ollo/think.webp';
import wave from '@/assets/images/ollo/wave.webp';

const POSE_SOURCES = { cheer, oops, paint, sleep, think, wave };

export type MascotPose = keyof typeof POSE_SOURCES;

export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactNode {
  return (
    <Image
      source={POSE_SOURCES[pose]}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
