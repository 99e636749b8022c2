import { buildMessage } from '@/tests/support/groupSamples';

import { buildChatRows } from './chatRows';

test('unsent messages come before received ones, newest first', () => {
  const outbox = ['first', 'second'].map((id) => ({ message: buildMessage({ id }), status: 'sending' }));

  const rows = buildChatRows([buildMessage({ id: 'received' })], outbox);

  expect(rows.map(({ message }) => message.id)).toEqual(['second', 'first', 'received']);
});

test('a local write that the listener reports appears once, with the status of the outbox', () => {
  const message = buildMessage({ state: 'pending', isScreened: false });

  const rows = buildChatRows([message], [{ message, status: 'failed' }]);

  expect(rows.map(({ status }) => status)).toEqual(['failed']);
});

test('the first message after midnight starts a day', () => {
  const times = [new Date(2027, 0, 11, 9), new Date(2027, 0, 11, 0, 1), new Date(2027, 0, 10, 23, 59)];

  const rows = buildChatRows(
    times.map((sentAt) => buildMessage({ sentAt })),
    [],
  );

  expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([false, true, true]);
});

test('consecutive messages of one author form a sequence', () => {
  const rows = buildChatRows(
    ['koala', 'panda', 'panda'].map((authorId) => buildMessage({ authorId })),
    [],
  );

  expect(rows).toMatchObject([
    { isFirstOfSequence: true, isLastOfSequence: true },
    { isFirstOfSequence: false, isLastOfSequence: true },
    { isFirstOfSequence: true, isLastOfSequence: false },
  ]);
});
