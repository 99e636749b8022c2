import { memo, useId, useMemo } from 'react';
import type { ReactNode } from 'react';
import { ClipPath, Defs, G, Path, Pattern } from 'react-native-svg';

import { getStrokeShapes, GRAIN_TILE } from '@/domain/artwork/brushes';
import type { Stroke } from '@/domain/artwork/schema';
import { getPathAttributes } from '@/domain/artwork/shapes';
import type { Shape } from '@/domain/artwork/shapes';

import type { Backdrop } from './BackdropShapes';
import { BackdropShapes } from './BackdropShapes';

/** The shape's fields are separate props, so that `memo` skips the unchanged shapes of a growing stroke. */
const ShapePath = memo(function ShapePath({ backdrop, ...shape }: Shape & { backdrop: Backdrop }): ReactNode {
  const id = useId();
  if (shape.paint === 'solid') return <Path {...getPathAttributes(shape, shape.color)} />;
  if (shape.paint === 'grain') {
    return (
      <>
        <Defs>
          <Pattern id={id} patternUnits="userSpaceOnUse" width={GRAIN_TILE.size} height={GRAIN_TILE.size}>
            <Path d={GRAIN_TILE.path} fill={shape.color} />
          </Pattern>
        </Defs>
        <Path {...getPathAttributes(shape, `url(#${id})`)} />
      </>
    );
  }
  const isPlainColor = !backdrop.photoUri && backdrop.shapes.length === 1;
  if (isPlainColor) return <Path {...getPathAttributes(shape, backdrop.color)} />;
  // The native default is even-odd, which leaves a hole where a stroke crosses itself.
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={shape.path} clipRule="nonzero" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`} clipRule="nonzero">
        <BackdropShapes backdrop={backdrop} />
      </G>
    </>
  );
});

interface StrokeShapesProps {
  stroke: Stroke;
  backdrop: Backdrop;
}

export const StrokeShapes = memo(function StrokeShapes({ stroke, backdrop }: StrokeShapesProps): ReactNode {
  const shapes = useMemo(() => getStrokeShapes(stroke), [stroke]);
  return (
    <>
      {shapes.map((shape, index) => (
        <ShapePath key={index} {...shape} backdrop={backdrop} />
      ))}
    </>
  );
});
