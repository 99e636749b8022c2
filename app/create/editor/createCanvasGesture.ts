import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { Point } from '@/domain/artwork/geometry';

import type { CanvasContext, CanvasTouchController } from './CanvasTouchController';

/** The callbacks run on the JS thread, where strokes become shapes. */
export function createCanvasGesture(
  controller: CanvasTouchController,
  context: CanvasContext,
  unitsPerPoint: number,
): ComposedGesture {
  const toCanvasUnits = ({ x, y }: Point): Point => ({ x: x * unitsPerPoint, y: y * unitsPerPoint });

  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .runOnJS(true)
    .minDistance(0)
    .averageTouches(true)
    .onBegin((event) => controller.beginTouch(context, toCanvasUnits(event)))
    .onChange((event) => {
      controller.extendStroke(toCanvasUnits(event), event.numberOfPointers);
      controller.transformDraggedItem(context, toCanvasUnits({ x: event.changeX, y: event.changeY }));
    })
    .onFinalize(() => controller.endTouch(context));

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .runOnJS(true)
    .onStart(() => controller.beginPinch(context))
    .onChange(({ scaleChange }) => controller.transformDraggedItem(context, { scale: scaleChange }));

  const rotation = Gesture.Rotation()
    .runOnJS(true)
    .onStart(() => controller.beginPinch(context))
    .onChange(({ rotationChange }) =>
      controller.transformDraggedItem(context, { rotation: (rotationChange * 180) / Math.PI }),
    );

  return Gesture.Simultaneous(pan, pinch, rotation);
}
