import { memo } from 'react';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import type { Stroke } from '@/domain/artwork/schema';

import { ArtworkSvg } from './ArtworkSvg';
import { BackdropShapes } from './BackdropShapes';
import type { Backdrop } from './BackdropShapes';
import { StrokeShapes } from './StrokeShapes';

/**
 * Android redraws a whole `<Svg>` on any change, and keeps a bitmap for each. This bounds both the
 * strokes that an edit redraws and the number of bitmaps.
 */
const STROKES_PER_LAYER = 200;

interface LayerProps {
  strokes: Stroke[];
  backdrop: Backdrop;
}

export const StrokeLayer = memo(
  function StrokeLayer({ strokes, backdrop }: LayerProps): ReactNode {
    return (
      <ArtworkSvg>
        {strokes.map((stroke, index) => (
          <StrokeShapes key={index} stroke={stroke} backdrop={backdrop} />
        ))}
      </ArtworkSvg>
    );
  },
  (previous, next) => previous.backdrop === next.backdrop && shallowEqual(previous.strokes, next.strokes),
);

export const BackdropLayer = memo(function BackdropLayer({ backdrop }: { backdrop: Backdrop }): ReactNode {
  return (
    <ArtworkSvg>
      <BackdropShapes backdrop={backdrop} />
    </ArtworkSvg>
  );
});

/** Draws the backdrop and the finished strokes over the whole of its square parent. */
export function DrawingLayers({ strokes, backdrop }: LayerProps): ReactNode {
  const layers = Array.from({ length: Math.ceil(strokes.length / STROKES_PER_LAYER) }, (_, index) =>
    strokes.slice(index * STROKES_PER_LAYER, (index + 1) * STROKES_PER_LAYER),
  );
  return (
    <>
      <BackdropLayer backdrop={backdrop} />
      {layers.map((layerStrokes, index) => (
        <StrokeLayer key={index} strokes={layerStrokes} backdrop={backdrop} />
      ))}
    </>
  );
}
