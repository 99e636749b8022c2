// Parsed catalogue documents for tests that have no backend.
import { DOODLE_STYLE_QUIZ } from '@/dev/demo/creatorQuizzes';
import { quizSchema } from '@/domain/quizzes/quiz';
import { videoSchema } from '@/domain/videos/video';

import { SAMPLE_TIME } from './samples';

export function buildQuiz(fields = {}) {
  return quizSchema.parse({
    id: 'quiz',
    authorId: null,
    author: null,
    state: 'published',
    rejectReason: null,
    definition: DOODLE_STYLE_QUIZ,
    createdAt: SAMPLE_TIME,
    ...fields,
  });
}

export function buildVideo(fields = {}) {
  return videoSchema.parse({
    id: 'whale',
    title: 'How to draw a whale',
    topicId: 'ocean',
    tags: ['drawing'],
    durationSec: 30,
    fileName: 'whale.mp4',
    posterFileName: 'whale.webp',
    approved: true,
    createdAt: SAMPLE_TIME,
    ...fields,
  });
}
