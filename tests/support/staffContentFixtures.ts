import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { getContext } from '@/dev/demo/actions';
import { DOODLE_STYLE_QUIZ } from '@/dev/demo/creatorQuizzes';
import { saveQuiz } from '@/functions/src/quizzes/saveQuiz';
import { videos } from '@/functions/src/videos/collections';

import { generateTag } from './quizFixtures';

/** Returns a published staff quiz, which a search for `tag` finds. */
export async function createStaffQuiz(moderator: { id: string }) {
  const quizId = randomUUID();
  const tag = generateTag();
  await saveQuiz(await getContext(moderator.id), {
    quizId,
    definition: { ...DOODLE_STYLE_QUIZ, tags: [tag] },
  });
  return { quizId, tag };
}

/** Returns a video whose file does not exist, and which a search for `tag` finds. */
export async function createVideo(fields = {}) {
  const videoId = randomUUID();
  const tag = generateTag();
  const fileName = `${videoId}.mp4`;
  await videos.doc(videoId).set({
    title: 'Draw a test card',
    topicId: 'art',
    tags: [tag],
    durationSec: 20,
    fileName,
    posterFileName: `${videoId}.webp`,
    approved: true,
    createdAt: new Date(),
    ...fields,
  });
  return { videoId, tag, fileName };
}
