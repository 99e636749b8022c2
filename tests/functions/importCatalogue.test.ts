import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DOODLE_STYLE_QUIZ } from '@/dev/demo/creatorQuizzes';
import { challengePrompts } from '@/functions/src/challenges/collections';
import { games } from '@/functions/src/games/collections';
import { quizzes } from '@/functions/src/quizzes/collections';
import { videos } from '@/functions/src/videos/collections';
import { importCatalogue } from '@/scripts/catalogue/importCatalogue';

import { callCommand, FUNCTIONS_URL } from '../support/callServer';
import { createModerator } from '../support/fixtures';

function readLaunchFile(fileName) {
  return JSON.parse(readFileSync(`content/${fileName}`, 'utf8'));
}

describe('importCatalogue', () => {
  let id;
  let directory;

  function writeJson(fileName, value) {
    writeFileSync(path.join(directory, fileName), JSON.stringify(value));
  }

  // A catalogue of one quiz, one game and one video, all with the id `id`.
  beforeEach(() => {
    id = `test-${randomUUID()}`;
    directory = mkdtempSync(path.join(tmpdir(), 'catalogue-'));
    const fileNames = { fileName: `${id}.mp4`, posterFileName: `${id}.webp` };
    for (const name of ['quizzes', 'videos']) mkdirSync(path.join(directory, name));
    for (const name of Object.values(fileNames)) writeJson(`videos/${name}`, 'content');
    writeJson(`quizzes/${id}.json`, DOODLE_STYLE_QUIZ);
    writeJson('games.json', [{ ...readLaunchFile('games.json')[0], id }]);
    writeJson('videos.json', [{ ...readLaunchFile('videos.json')[0], ...fileNames, id }]);
    cpSync('content/challengePrompts.json', path.join(directory, 'challengePrompts.json'));
  });

  afterEach(async () => {
    rmSync(directory, { recursive: true });
    await Promise.all([quizzes, games, videos].map((collection) => collection.doc(id).delete()));
  });

  function findItems() {
    return Promise.all([quizzes, games, videos].map((collection) => collection.find(id)));
  }

  test('new items are public', async () => {
    await importCatalogue(directory, Date.now());

    expect(await findItems()).toMatchObject([
      { state: 'published' },
      { state: 'published', kind: 'arcade' },
      { approved: true },
    ]);
  });

  test('the prompts are stored for the Daily Challenge', async () => {
    await importCatalogue(directory, Date.now());

    expect((await challengePrompts.get('catalogue')).prompts).toEqual(
      readLaunchFile('challengePrompts.json'),
    );
  });

  test('a rerun applies a corrected file', async () => {
    await importCatalogue(directory, Date.now());
    writeJson(`quizzes/${id}.json`, { ...DOODLE_STYLE_QUIZ, title: 'Corrected' });

    await importCatalogue(directory, Date.now());

    expect((await quizzes.get(id)).definition.title).toBe('Corrected');
  });

  test('a rerun keeps withdrawn items withdrawn', async () => {
    await importCatalogue(directory, Date.now());
    await quizzes.doc(id).update({ state: 'withdrawn' });
    await games.doc(id).update({ state: 'withdrawn' });
    await videos.doc(id).update({ approved: false });

    await importCatalogue(directory, Date.now());

    expect(await findItems()).toMatchObject([
      { state: 'withdrawn' },
      { state: 'withdrawn' },
      { approved: false },
    ]);
  });

  test('a rerun keeps what a moderator edited', async () => {
    await importCatalogue(directory, Date.now());
    const moderator = await createModerator();
    await callCommand(moderator.id, 'saveQuiz', {
      quizId: id,
      definition: { ...DOODLE_STYLE_QUIZ, title: 'Edited' },
    });
    await callCommand(moderator.id, 'saveGame', { ...(await games.get(id)), title: 'Edited' });

    await importCatalogue(directory, Date.now());

    expect(await findItems()).toMatchObject([{ definition: { title: 'Edited' } }, { title: 'Edited' }, {}]);
  });

  test('one invalid file imports nothing', async () => {
    writeJson('challengePrompts.json', [{ prompt: 'Draw a cat', pictureId: 'missing' }]);

    await expect(importCatalogue(directory, Date.now())).rejects.toThrow(
      'challengePrompts.json: [0].pictureId',
    );

    expect(await findItems()).toEqual([null, null, null]);
  });
});

describe('serving videos', () => {
  // Only the launch catalogue's files are in the functions bundle, and no other test plays this one.
  const VIDEO_ID = 'musical-penguin';

  async function fetchRange(fileName) {
    const response = await fetch(`${FUNCTIONS_URL}/serveContent/videos/${fileName}`, {
      headers: { Range: 'bytes=4-7' },
    });
    return { status: response.status, text: await response.text() };
  }

  beforeAll(() => importCatalogue('content', Date.now()));
  afterEach(() => videos.doc(VIDEO_ID).update({ approved: true }));

  test('an approved video is served by range', async () => {
    expect(await fetchRange('musical-penguin.mp4')).toEqual({ status: 206, text: 'ftyp' });
  });

  test('an unapproved video is served with a moderator’s preview token', async () => {
    await videos.doc(VIDEO_ID).update({ approved: false });
    const token = await callCommand((await createModerator()).id, 'getVideoPreviewToken', {
      videoId: VIDEO_ID,
    });

    expect(await fetchRange(`musical-penguin.mp4?previewToken=${token}`)).toEqual({
      status: 206,
      text: 'ftyp',
    });
  });

  test.each(['musical-penguin.mp4', 'musical-penguin.webp'])(
    '%s is refused once unapproved',
    async (fileName) => {
      await videos.doc(VIDEO_ID).update({ approved: false });

      expect((await fetchRange(fileName)).status).toBe(404);
    },
  );
});
