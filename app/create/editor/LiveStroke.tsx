import { type ReactNode, useSyncExternalStore } from 'react';

import type { Backdrop } from '@/components/artwork/BackdropShapes';
import { StrokeLayer } from '@/components/artwork/DrawingLayers';

import type { CanvasTouchController } from './CanvasTouchController';

interface LiveStrokeProps {
  controller: CanvasTouchController;
  backdrop: Backdrop;
}

/** The stroke under the finger, in its own layer: the only component that a touch move renders. */
export function LiveStroke({ controller, backdrop }: LiveStrokeProps): ReactNode {
  const strokes = useSyncExternalStore(controller.subscribe, controller.getLiveStrokes);
  return <StrokeLayer strokes={strokes} backdrop={backdrop} />;
}
