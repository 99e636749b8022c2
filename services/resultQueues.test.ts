import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { CommandError } from '@/domain/errors';

import { attemptQueue, scoreQueue } from './resultQueues';

const ATTEMPT = { attemptId: randomUUID(), quizId: 'quiz', answers: [0, 0, 0], finishedAt: 1 };

const isOwnerSignedIn = () => true;

function createSender(errorCode = null) {
  return jest.fn(async () => {
    if (errorCode) throw new CommandError(errorCode);
  });
}

function submitScore(value, sendCommand = createSender('unreachable'), gameId = 'pop') {
  return scoreQueue.submit('koala', { gameId, value }, sendCommand);
}

function queueAttempt() {
  return attemptQueue.submit('koala', { ...ATTEMPT, attemptId: randomUUID() }, createSender('unreachable'));
}

test('attempts queued at the same moment are all kept', async () => {
  await Promise.all([queueAttempt(), queueAttempt()]);

  expect(await attemptQueue.list('koala')).toHaveLength(2);
});

test('an attempt stored under version 1 of its key is sent', async () => {
  await AsyncStorage.setItem('doodlecove/koala/unsentQuizAttempts/v1', JSON.stringify([ATTEMPT]));
  const sendCommand = createSender();

  await attemptQueue.flush('koala', sendCommand, isOwnerSignedIn);

  expect(sendCommand.mock.calls).toEqual([['submitQuizAttempt', ATTEMPT]]);
});

test('a result stays queued while the server is unreachable', async () => {
  await queueAttempt();

  await expect(attemptQueue.flush('koala', createSender('unreachable'), isOwnerSignedIn)).rejects.toThrow(
    'unreachable',
  );

  expect(await attemptQueue.list('koala')).toHaveLength(1);
});

test.each([null, 'notFound'])('a result leaves the queue after a response with error %s', async (code) => {
  await queueAttempt();

  await attemptQueue.flush('koala', createSender(code), isOwnerSignedIn);

  expect(await attemptQueue.list('koala')).toEqual([]);
});

test('only the best unsent score of each game is kept', async () => {
  await submitScore(40);
  await submitScore(150);
  await submitScore(90);
  await submitScore(10, createSender('unreachable'), 'tower');

  expect(await scoreQueue.list('koala')).toEqual([
    { gameId: 'pop', value: 150 },
    { gameId: 'tower', value: 10 },
  ]);
});

test('an unsent score is sent in place of a lower one from a later round', async () => {
  await submitScore(150);
  const sendCommand = createSender();

  await submitScore(40, sendCommand);

  expect(sendCommand.mock.calls).toEqual([['submitScore', { gameId: 'pop', value: 150 }]]);
});

test('a better score that is queued during a request outlives its response', async () => {
  await submitScore(40);

  await scoreQueue.flush('koala', () => submitScore(150), isOwnerSignedIn);

  expect(await scoreQueue.list('koala')).toEqual([{ gameId: 'pop', value: 150 }]);
});

test('a sibling’s score is not sent', async () => {
  await submitScore(150);
  const sendCommand = createSender();

  await scoreQueue.flush('sibling', sendCommand, isOwnerSignedIn);

  expect(sendCommand).not.toHaveBeenCalled();
});

test('the remaining results stay queued when another user signs in during a flush', async () => {
  await Promise.all([queueAttempt(), queueAttempt()]);
  let signedInUserId = 'koala';
  const switchUser = async () => (signedInUserId = 'sibling');

  const flush = attemptQueue.flush('koala', switchUser, () => signedInUserId === 'koala');

  await expect(flush).rejects.toThrow('sessionEnded');
  expect(await attemptQueue.list('koala')).toHaveLength(1);
});

test('a corrupt queue takes a new score', async () => {
  await AsyncStorage.setItem('doodlecove/koala/unsentScores/v1', '[{"gameId":');

  await submitScore(150);

  expect(await scoreQueue.list('koala')).toEqual([{ gameId: 'pop', value: 150 }]);
});

test('a full device still sends the score', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  expect(await submitScore(150, createSender())).toMatchObject({ sentResult: { value: 150 } });
});
