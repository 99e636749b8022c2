import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import type { PictureId } from '@/domain/pictures';

import { Picture } from './Picture';

interface PictureCircleProps {
  pictureId: PictureId;
  tint: ColorName;
  size: number;
}

export function PictureCircle({ pictureId, tint, size }: PictureCircleProps): ReactNode {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: useColors()[tint] }]}>
      <Picture pictureId={pictureId} size={Math.round(size * 0.7)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
