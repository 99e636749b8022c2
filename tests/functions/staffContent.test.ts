import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { games } from '@/functions/src/games/collections';
import { auditLog } from '@/functions/src/moderation/auditLog';
import { quizzes } from '@/functions/src/quizzes/collections';
import { videos } from '@/functions/src/videos/collections';
import { canServeVideoFile } from '@/functions/src/videos/videoAccess';

import { callCommand } from '../support/callServer';
import { createChild, createModerator } from '../support/fixtures';
import { createGame } from '../support/playFixtures';
import { buildSampleGame } from '../support/playSamples';
import { createPendingQuiz } from '../support/quizFixtures';
import { createStaffQuiz, createVideo } from '../support/staffContentFixtures';

import { expectRefusal } from './helpers';

const WORD_SEARCH = { engine: 'wordSearch', durationSeconds: 120, difficulty: 'easy' };
const WORDS = ['OWL', 'MOON', 'STAR', 'BAT', 'FOX', 'MOTH'];

let moderator;

beforeAll(async () => {
  moderator = await createModerator();
});

function sendCommand(name, request) {
  return callCommand(moderator.id, name, request);
}

async function listAuditActions(targetId) {
  const entries = await auditLog.list(auditLog.ref.where('targetId', '==', targetId));
  return entries.map(({ action }) => action).sort();
}

describe('saveGame', () => {
  let id;

  beforeEach(() => {
    id = randomUUID();
  });

  afterEach(() => games.doc(id).delete());

  function saveGame(fields = {}) {
    return sendCommand('saveGame', buildSampleGame({ id, ...fields }));
  }

  test('a new game is published', async () => {
    await saveGame();

    expect(await games.get(id)).toMatchObject({ title: 'Test Pop', kind: 'arcade', state: 'published' });
  });

  test('the engine decides the page, whatever the request says', async () => {
    await saveGame({ bundleUrl: 'serveContent/selfie.html' });

    expect((await games.get(id)).bundleUrl).toBe('serveContent/bubblePop.html');
  });

  test('a repeated request is audited once', async () => {
    await saveGame();
    await saveGame();

    expect(await listAuditActions(id)).toEqual(['saveGame']);
  });

  test.each([
    ['title', { title: 'Call 555 123 4567' }],
    ['description', { description: 'More at example.com' }],
    ['word list', { settings: { ...WORD_SEARCH, words: [...WORDS, 'SHIT'] } }],
  ])('blocked text in the %s is refused', async (_field, fields) => {
    await expectRefusal(saveGame(fields), 'textBlocked');
  });

  test('a new game cannot take a catalogue id', async () => {
    await expectRefusal(saveGame({ id: 'future-game' }), 'invalidRequest');
  });

  test('a saved game cannot change its engine', async () => {
    await saveGame();

    await expectRefusal(saveGame({ settings: { ...WORD_SEARCH, words: WORDS } }), 'invalidRequest');
  });
});

describe('setGameState', () => {
  test('a withdrawn game takes no score', async () => {
    const [gameId, child] = await Promise.all([createGame(), createChild()]);

    await sendCommand('setGameState', { gameId, state: 'withdrawn' });

    await expectRefusal(callCommand(child.id, 'submitScore', { gameId, value: 10 }), 'notFound');
  });

  test('each change is audited once', async () => {
    const gameId = await createGame({ state: 'withdrawn' });

    for (const state of ['published', 'withdrawn', 'withdrawn'])
      await sendCommand('setGameState', { gameId, state });

    expect(await listAuditActions(gameId)).toEqual(['republishGame', 'withdrawGame']);
  });
});

describe('republishQuiz', () => {
  test('a withdrawn staff quiz is published again, with an audit entry', async () => {
    const { quizId } = await createStaffQuiz(moderator);
    await sendCommand('withdrawQuiz', { quizId });

    await sendCommand('republishQuiz', { quizId });

    expect((await quizzes.get(quizId)).state).toBe('published');
    expect(await listAuditActions(quizId)).toContain('republishQuiz');
  });

  test('a creator’s quiz cannot skip review', async () => {
    const { quizId } = await createPendingQuiz();
    await sendCommand('withdrawQuiz', { quizId });

    await expectRefusal(sendCommand('republishQuiz', { quizId }), 'forbidden');
  });
});

describe('an unapproved video', () => {
  let video;

  beforeEach(async () => {
    video = await createVideo({ approved: false });
  });

  afterEach(() => videos.doc(video.videoId).delete());

  function getToken({ videoId }) {
    return sendCommand('getVideoPreviewToken', { videoId });
  }

  test('is served once approved', async () => {
    await sendCommand('setVideoApproval', { videoId: video.videoId, approved: true });

    expect(await canServeVideoFile(video.fileName, undefined, Date.now())).toBe(true);
  });

  test('has its approval audited once', async () => {
    await sendCommand('setVideoApproval', { videoId: video.videoId, approved: true });
    await sendCommand('setVideoApproval', { videoId: video.videoId, approved: true });

    expect(await listAuditActions(video.videoId)).toEqual(['approveVideo']);
  });

  test('is served with its preview token', async () => {
    expect(await canServeVideoFile(video.fileName, await getToken(video), Date.now())).toBe(true);
  });

  test.each([undefined, '', '99999999999999-abc'])('is not served with the token %j', async (token) => {
    expect(await canServeVideoFile(video.fileName, token, Date.now())).toBe(false);
  });

  test('is not served with another video’s token', async () => {
    const otherToken = await getToken(await createVideo({ approved: false }));

    expect(await canServeVideoFile(video.fileName, otherToken, Date.now())).toBe(false);
  });

  test('is not served with an expired token', async () => {
    const token = await getToken(video);

    expect(await canServeVideoFile(video.fileName, token, Date.now() + minutesToMilliseconds(31))).toBe(
      false,
    );
  });
});
