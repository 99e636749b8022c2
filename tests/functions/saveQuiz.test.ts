import { randomUUID } from 'node:crypto';

import { DOODLE_STYLE_QUIZ } from '@/dev/demo/creatorQuizzes';
import { decideQuiz, submitQuiz } from '@/dev/demo/quizActions';
import { banUser } from '@/functions/src/accounts/banUser';
import { getCaseId, moderationCases } from '@/functions/src/moderation/cases';
import { quizzes } from '@/functions/src/quizzes/collections';
import { withdrawQuiz } from '@/functions/src/quizzes/moderateQuiz';
import { saveQuiz } from '@/functions/src/quizzes/saveQuiz';

import { callCommand } from '../support/callServer';
import { createChild, createCreator, createModerator } from '../support/fixtures';
import { createPendingQuiz, createPublishedQuiz } from '../support/quizFixtures';

import { expectRefusal, listNotifications } from './helpers';

const REJECTION = { outcome: 'rejected', reason: 'spam' };

let moderator;

beforeAll(async () => {
  moderator = await createModerator();
});

function renameQuiz(account, quizId) {
  return saveQuiz(
    { account, now: Date.now() },
    { quizId, definition: { ...DOODLE_STYLE_QUIZ, title: 'A new title' } },
  );
}

function withdrawAs(account, quizId) {
  return withdrawQuiz({ account, now: Date.now() }, { quizId });
}

function findCase(quizId) {
  return moderationCases.find(getCaseId('quiz', quizId));
}

async function getState(quizId) {
  return (await quizzes.get(quizId)).state;
}

test('a creator’s quiz opens a case in the creator queue', async () => {
  const { quizId } = await createPendingQuiz();

  expect(await findCase(quizId)).toMatchObject({
    queue: 'creatorContent',
    state: 'open',
    text: expect.stringContaining('Result: Explorer [sunflower]'),
  });
});

test('a moderator’s quiz is published at once under no name', async () => {
  const quizId = randomUUID();

  await callCommand(moderator.id, 'saveQuiz', { quizId, definition: DOODLE_STYLE_QUIZ });

  expect(await quizzes.get(quizId)).toMatchObject({ state: 'published', author: null });
});

test('a child cannot save a quiz', async () => {
  const request = { quizId: randomUUID(), definition: DOODLE_STYLE_QUIZ };

  await expectRefusal(callCommand((await createChild()).id, 'saveQuiz', request), 'forbidden');
});

test('a phone number in a result is refused', async () => {
  const results = DOODLE_STYLE_QUIZ.results.map((result) => ({ ...result, description: 'call 5551234567' }));

  await expectRefusal(submitQuiz(await createCreator(), { ...DOODLE_STYLE_QUIZ, results }), 'textBlocked');
});

test('a new quiz cannot take a catalogue id', async () => {
  await expectRefusal(renameQuiz(await createCreator(), 'next-launch-quiz'), 'invalidRequest');
});

test('repeating the request after approval leaves the quiz published', async () => {
  const { creator, quizId, tag } = await createPublishedQuiz();

  await saveQuiz(
    { account: creator, now: Date.now() },
    { quizId, definition: { ...DOODLE_STYLE_QUIZ, tags: [tag] } },
  );

  expect(await getState(quizId)).toBe('published');
});

test.each([
  ['pending', createPendingQuiz],
  ['published', createPublishedQuiz],
])('a creator cannot change a %s quiz', async (_state, createQuiz) => {
  const { creator, quizId } = await createQuiz();

  await expectRefusal(renameQuiz(creator, quizId), 'quizLocked');
});

test.each([
  ['change', renameQuiz],
  ['withdraw', withdrawAs],
])('a creator cannot %s another creator’s quiz', async (_action, sendCommand) => {
  const { quizId } = await createPublishedQuiz();

  await expectRefusal(sendCommand(await createCreator(), quizId), 'forbidden');
});

test('the creator is told of an approval', async () => {
  const { creator, quizId } = await createPublishedQuiz();

  expect(await listNotifications(creator.id, 'quizApproved')).toMatchObject([{ refId: quizId }]);
});

test('the creator is told the reason of a rejection', async () => {
  const { creator, quizId } = await createPendingQuiz();

  await decideQuiz(moderator, quizId, REJECTION);

  expect(await listNotifications(creator.id, 'quizRejected')).toMatchObject([{ rejectReason: 'spam' }]);
});

test('a rejected quiz goes back to review after an edit', async () => {
  const { creator, quizId } = await createPendingQuiz();
  await decideQuiz(moderator, quizId, REJECTION);

  await renameQuiz(creator, quizId);

  expect(await findCase(quizId)).toMatchObject({
    state: 'open',
    text: expect.stringMatching(/^A new title/),
  });
});

test('a creator cannot withdraw a quiz that is being reviewed', async () => {
  const { creator, quizId } = await createPendingQuiz();

  await expectRefusal(withdrawAs(creator, quizId), 'quizLocked');
});

test('a moderator’s withdrawal of a pending quiz removes its case', async () => {
  const { quizId } = await createPendingQuiz();

  await withdrawAs(moderator, quizId);

  expect(await findCase(quizId)).toBeNull();
});

test('a ban withdraws the creator’s quizzes', async () => {
  const { creator, quizId } = await createPublishedQuiz();

  await banUser({ account: moderator, now: Date.now() }, { userId: creator.id, reason: 'Spam' });

  expect(await getState(quizId)).toBe('withdrawn');
});
