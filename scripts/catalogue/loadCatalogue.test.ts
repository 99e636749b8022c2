import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadCatalogue } from './loadCatalogue';

const QUIZ_FILE = 'quizzes/sea-creature.json';

let contentDirectory;

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'catalogue-'));
  cpSync('content', contentDirectory, { recursive: true });
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

const readText = (file) => readFileSync(path.join(contentDirectory, file), 'utf8');
const writeContent = (file, content) => writeFileSync(path.join(contentDirectory, file), content);

function editJson(file, edit) {
  const json = JSON.parse(readText(file));
  edit(json);
  writeContent(file, JSON.stringify(json));
}

test('takes a quiz id from its file name', () => {
  writeContent('quizzes/zz-copy.json', readText(QUIZ_FILE));

  const { quizzes } = loadCatalogue(contentDirectory);

  expect(quizzes.at(-1)).toMatchObject({ id: 'zz-copy', title: 'Which sea creature are you?' });
});

test('loads a file with a byte order mark and CRLF line endings unchanged', () => {
  writeContent(QUIZ_FILE, `\uFEFF${readText(QUIZ_FILE).replaceAll('\n', '\r\n')}`);

  expect(loadCatalogue(contentDirectory)).toEqual(loadCatalogue('content'));
});

test('ignores hidden files among the quizzes', () => {
  writeContent('quizzes/.DS_Store', 'binary');

  expect(loadCatalogue(contentDirectory)).toEqual(loadCatalogue('content'));
});

test('rejects a file that is not UTF-8', () => {
  writeContent('challengePrompts.json', Buffer.from('[{"prompt":"Draw a piñata"}]', 'latin1'));

  expect(() => loadCatalogue(contentDirectory)).toThrow(
    'challengePrompts.json: Cannot be read as UTF-8 text',
  );
});

test('names the file and field of an invalid value', () => {
  editJson(QUIZ_FILE, (quiz) => (quiz.questions[2].options[1].text = ''));

  expect(() => loadCatalogue(contentDirectory)).toThrow(
    'quizzes/sea-creature.json: questions[2].options[1].text: Fill this in.',
  );
});

test('names the file and position of invalid JSON', () => {
  writeContent('games.json', '[\r\n  { "id": oops }\r\n]');

  expect(() => loadCatalogue(contentDirectory)).toThrow('games.json: line 2, column 11: Invalid JSON');
});

test('names the position of a control character in a text', () => {
  writeContent('challengePrompts.json', '[{"prompt":"Draw\\u0000","pictureId":"cat"}]');

  expect(() => loadCatalogue(contentDirectory)).toThrow(
    'challengePrompts.json: line 1, column 12: Text must not',
  );
});

test('rejects an empty file', () => {
  writeContent('games.json', '');

  expect(() => loadCatalogue(contentDirectory)).toThrow('games.json: line 1, column 1: Invalid JSON');
});

test('lists every broken file in one error', () => {
  editJson(QUIZ_FILE, (quiz) => (quiz.title = ''));
  editJson('videos.json', (videos) => (videos[0].durationSec = 0));

  expect(() => loadCatalogue(contentDirectory)).toThrow(
    /sea-creature\.json: title: .*\nvideos\.json: \[0\]\.durationSec: /,
  );
});

test.each([
  ['games.json', 'id'],
  ['videos.json', 'id'],
  ['challengePrompts.json', 'prompt'],
])('rejects a duplicate in %s', (file, field) => {
  editJson(file, (items) => (items[0][field] = items[1][field] = 'twin'));

  expect(() => loadCatalogue(contentDirectory)).toThrow(
    `${file}: [1].${field}: Duplicate ${field} "twin", first used at index 0.`,
  );
});

test.each([
  ['fileName', 'absent.mp4'],
  ['posterFileName', 'absent.webp'],
])('rejects a video whose %s does not exist', (field, fileName) => {
  editJson('videos.json', (videos) => (videos[0][field] = fileName));

  expect(() => loadCatalogue(contentDirectory)).toThrow(
    `videos.json: [0].${field}: File videos/${fileName} is missing or empty.`,
  );
});

test('rejects a video file name with a directory', () => {
  editJson('videos.json', (videos) => (videos[0].fileName = '../videos/happy-whale.mp4'));

  expect(() => loadCatalogue(contentDirectory)).toThrow(
    'videos.json: [0].fileName: Use a lowercase file name',
  );
});

test.each(['My Quiz.json', 'quiz.json.txt', 'quiz'])('rejects the quiz file name "%s"', (fileName) => {
  writeContent(`quizzes/${fileName}`, readText(QUIZ_FILE));

  expect(() => loadCatalogue(contentDirectory)).toThrow(
    `quizzes/${fileName}: The file name must be <id>.json`,
  );
});

test('rejects an empty prompt list', () => {
  writeContent('challengePrompts.json', '[]');

  expect(() => loadCatalogue(contentDirectory)).toThrow('challengePrompts.json: At least one prompt');
});

test.each(['games.json', 'quizzes'])('names %s when it is missing', (file) => {
  rmSync(path.join(contentDirectory, file), { recursive: true });

  expect(() => loadCatalogue(contentDirectory)).toThrow(`\n${file}: `);
});
