import type { Lesson, Shape } from './lesson';
import { interpolatePoint, samplePath, type Point } from './paths';

export const FRAMES_PER_SECOND = 24;

const INTRO_SECONDS = 2.5;
const STEP_PAUSE_SECONDS = 1.3;
const PENCIL_MOVE_SECONDS = 0.2;
const MIN_LINE_SECONDS = 0.25;
const PENCIL_PIXELS_PER_SECOND = 330;
const COLORING_SECONDS = 3;
const MASCOT_ENTRY_SECONDS = 0.6;
const OUTRO_SECONDS = 3;
const PENCIL_START: Point = { x: 500, y: 480 };

export type Frame = {
  caption: string;
  stepNumber?: number;
  finishedShapes: Shape[];
  partialLine?: { shape: Shape; points: Point[] };
  pencilTip?: Point;
  /** From 0 (line art) to 1 (fully colored). */
  colorProgress: number;
  /** From 0 (hidden) to 1 (in position). */
  mascotProgress?: number;
};

/** Returns `seconds` of frames. `createFrame` receives the progress, which is 1 on the last frame. */
function animateFrames(seconds: number, createFrame: (progress: number) => Frame): Frame[] {
  const frameCount = Math.round(seconds * FRAMES_PER_SECOND);
  return Array.from({ length: frameCount }, (_, index) => createFrame((index + 1) / frameCount));
}

function holdFrame(seconds: number, frame: Frame): Frame[] {
  return animateFrames(seconds, () => frame);
}

function createDrawingFrames(lesson: Lesson): Frame[] {
  const frames: Frame[] = [];
  let finishedShapes: Shape[] = [];
  let pencilTip = PENCIL_START;

  lesson.steps.forEach(({ caption, shapes }, stepIndex) => {
    const step = { caption, stepNumber: stepIndex + 1, colorProgress: 0 };
    for (const shape of shapes) {
      const line = samplePath(shape.path);
      const lineSeconds = Math.max(MIN_LINE_SECONDS, line.length / PENCIL_PIXELS_PER_SECOND);
      frames.push(
        ...animateFrames(PENCIL_MOVE_SECONDS, (progress) => ({
          ...step,
          finishedShapes,
          pencilTip: interpolatePoint(pencilTip, line.start, progress),
        })),
        ...animateFrames(lineSeconds, (progress) => {
          const points = line.points.filter(({ distance }) => distance <= line.length * progress);
          return { ...step, finishedShapes, partialLine: { shape, points }, pencilTip: points.at(-1) };
        }),
      );
      finishedShapes = [...finishedShapes, shape];
      pencilTip = line.end;
    }
    frames.push(...holdFrame(STEP_PAUSE_SECONDS, { ...step, finishedShapes, pencilTip }));
  });
  return frames;
}

/** Returns the frame that shows the finished, colored drawing under the lesson's title. */
export function createTitleFrame(lesson: Lesson): Frame {
  const finishedShapes = lesson.steps.flatMap((step) => step.shapes);
  return { caption: lesson.title, finishedShapes, colorProgress: 1 };
}

/** Returns every frame of the video: the title, the steps, the coloring and Ollo's cheer. */
export function createTimeline(lesson: Lesson): Frame[] {
  const title = createTitleFrame(lesson);
  const coloring = { ...title, caption: 'Color it in!', stepNumber: lesson.steps.length + 1 };
  const outro = { ...title, caption: 'Ta-da! Now it’s your turn!', mascotProgress: 1 };
  return [
    ...holdFrame(INTRO_SECONDS, title),
    ...createDrawingFrames(lesson),
    ...animateFrames(COLORING_SECONDS, (colorProgress) => ({ ...coloring, colorProgress })),
    ...animateFrames(MASCOT_ENTRY_SECONDS, (mascotProgress) => ({ ...outro, mascotProgress })),
    ...holdFrame(OUTRO_SECONDS, outro),
  ];
}
