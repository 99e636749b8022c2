// Parsed games and challenges for tests that have no backend.
import { challengeSchema } from '@/domain/challenges/challenge';
import { buildGame } from '@/domain/games/game';

import { SAMPLE_TIME } from './samples';

export function buildSampleGame(fields = {}) {
  const game = buildGame({
    id: 'bubble-pop',
    title: 'Test Pop',
    description: 'Pop the matching sea friends.',
    topicId: 'ocean',
    tags: [],
    pictureId: 'bubbles',
    maxScore: 1000,
    settings: {
      engine: 'bubblePop',
      durationSeconds: 45,
      scene: 'ocean',
      pictureIds: ['octopus', 'crab', 'whale'],
    },
  });
  return { ...game, ...fields };
}

export function buildChallenge(fields = {}) {
  return challengeSchema.parse({
    id: '2027-01-10',
    kind: 'daily',
    state: 'open',
    prompt: 'Draw a monster’s birthday party',
    pictureId: 'birthdayCake',
    date: '2027-01-10',
    opensAt: SAMPLE_TIME,
    closesAt: SAMPLE_TIME,
    ...fields,
  });
}
