import { readFileSync } from 'node:fs';

import { LESSONS } from './lessons';
import { createTimeline, FRAMES_PER_SECOND } from './timeline';

const LESSON = {
  title: 'How to draw a corner',
  steps: [
    { caption: 'Go across', shapes: [{ path: 'M0,0 L300,0' }] },
    { caption: 'Go down', shapes: [{ path: 'M300,0 L300,300' }] },
  ],
};

test('shows the title, the numbered steps and the cheer in order', () => {
  const captions = createTimeline(LESSON).map(({ stepNumber, caption }) => `${stepNumber ?? '-'} ${caption}`);

  expect([...new Set(captions)]).toEqual([
    '- How to draw a corner',
    '1 Go across',
    '2 Go down',
    '3 Color it in!',
    '- Ta-da! Now it’s your turn!',
  ]);
});

test('leaves the pencil at the end of the last line', () => {
  expect(createTimeline(LESSON).findLast((frame) => frame.pencilTip).pencilTip).toEqual({ x: 300, y: 300 });
});

test('content/videos.json matches the lessons', () => {
  const videos = JSON.parse(readFileSync('content/videos.json', 'utf8'));

  expect(videos).toMatchObject(
    LESSONS.map((lesson) => ({
      id: lesson.id,
      title: lesson.title,
      durationSec: Math.round(createTimeline(lesson).length / FRAMES_PER_SECOND),
    })),
  );
});
