import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { ArtworkSvg } from '@/components/artwork/ArtworkSvg';
import type { Backdrop } from '@/components/artwork/BackdropShapes';
import { StrokeShapes } from '@/components/artwork/StrokeShapes';
import { useColors } from '@/context/ThemeContext';
import type { Brush } from '@/domain/artwork/recording';

const SAMPLE_POINTS = [290, 880, 370, 820, 450, 810, 540, 860, 630, 910, 710, 900, 790, 840];
const DOT_POINTS = [540, 860];

/** A sample of `brush` at its true size, on a card over the bottom of the canvas. */
export function SizePreview({ brush, backdrop }: { brush: Brush; backdrop: Backdrop }): ReactNode {
  const colors = useColors();
  const isEraser = brush.tool === 'eraser';
  // The eraser would be invisible, and the fill tool's size applies only to a tap.
  const sample = isEraser ? { ...brush, tool: 'pen' as const, color: colors.borderStrong } : brush;
  const points = isEraser || brush.tool === 'fill' ? DOT_POINTS : SAMPLE_POINTS;
  return (
    <View testID="size-preview" style={StyleSheet.absoluteFill}>
      <ArtworkSvg>
        <Rect
          x={120}
          y={680}
          width={840}
          height={360}
          rx={70}
          fill={backdrop.color}
          stroke={colors.borderStrong}
          strokeWidth={5}
        />
        <StrokeShapes stroke={{ ...sample, isMirrored: false, points }} backdrop={backdrop} />
      </ArtworkSvg>
    </View>
  );
}
