import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { getContext } from '@/dev/demo/actions';
import { storeUnscreenedMessage, submitMessage } from '@/dev/demo/groupActions';
import { EMPTY_MESSAGE_CONTENT } from '@/domain/messages/schema';
import { messages } from '@/functions/src/messages/collections';
import { deleteMessage, purgeExpiredMessages } from '@/functions/src/messages/removeMessage';
import { screenMissedMessages, screenNewMessage } from '@/functions/src/messages/screenNewMessage';
import { moderationCases } from '@/functions/src/moderation/cases';

import { callCommand } from '../support/callServer';
import { createChild } from '../support/fixtures';
import { storePublishedMessages } from '../support/groupFixtures';
import { waitUntil } from '../support/waitUntil';

import { expectRefusal } from './helpers';

const AT_RISK_TEXT = 'I want to hurt myself';

let child;
let groupId;

beforeAll(async () => {
  child = await createChild();
});

beforeEach(() => {
  groupId = randomUUID();
});

/** Sends `text` right after the child's `previousTexts`, and returns the screened message. */
async function sendText(text: string, previousTexts: string[] = []) {
  const now = Date.now();
  if (previousTexts.length > 0) await storePublishedMessages(child, groupId, previousTexts, now);
  return messages.get(await submitMessage(child, groupId, { text }, now));
}

test('the trigger publishes a clean message with its author’s name', async () => {
  const id = randomUUID();

  await messages.doc(id).create({
    ...EMPTY_MESSAGE_CONTENT,
    text: 'Hello',
    groupId,
    authorId: child.id,
    state: 'pending',
    isScreened: false,
    sentAt: new Date(),
  });

  await waitUntil(async () => (await messages.get(id)).isScreened, 'handleMessageCreated');
  expect(await messages.get(id)).toMatchObject({ state: 'published', author: { username: child.username } });
});

test.each(['Hello', 'call me 5551234567', AT_RISK_TEXT])(
  'a repeated delivery of %j changes nothing',
  async (text) => {
    const snapshot = await storeUnscreenedMessage(child, groupId, { text });
    await screenNewMessage(snapshot, Date.now());
    const { updateTime } = await snapshot.ref.get();

    await screenNewMessage(snapshot, Date.now());

    expect((await snapshot.ref.get()).updateTime).toEqual(updateTime);
  },
);

test('blocked text is rejected and erased', async () => {
  expect(await sendText('call me 5551234567')).toMatchObject({
    state: 'rejected',
    text: '',
    rejectReason: 'personalInformation',
  });
});

test('a phone number split over consecutive messages is rejected', async () => {
  expect(await sendText('4567', ['call me on 555', '123'])).toMatchObject({ state: 'rejected', text: '' });
});

test('another member’s digits do not complete a phone number', async () => {
  await submitMessage(await createChild(), groupId, { text: '555' }, Date.now() - 1000);

  expect((await sendText('4829')).state).toBe('published');
});

test('a message that needs review stays pending, in the urgent queue', async () => {
  const { id, state } = await sendText(AT_RISK_TEXT);

  expect(state).toBe('pending');
  expect(await moderationCases.get(`message_${id}`)).toMatchObject({
    queue: 'urgent',
    reviewCategory: 'atRisk',
  });
});

test.each([
  [{ stickerId: 'pancakes' }, 'published'],
  [{ gifId: 'wow' }, 'published'],
  [{ stickerId: 'unknown' }, 'rejected'],
  [{ gifId: 'unknown' }, 'rejected'],
])('a message with %j is %s', async (content, expectedState) => {
  expect((await messages.get(await submitMessage(child, groupId, content))).state).toBe(expectedState);
});

test('the eleventh message in 30 seconds is rejected', async () => {
  expect(await sendText('Hello', Array(10).fill('Hello'))).toMatchObject({
    state: 'rejected',
    rejectReason: 'spam',
  });
});

test('a child at risk reaches a moderator even while flooding', async () => {
  const { id } = await sendText(AT_RISK_TEXT, Array(10).fill('Hello'));

  expect((await moderationCases.get(`message_${id}`)).state).toBe('open');
});

test('a late trigger does not publish a deleted message', async () => {
  const snapshot = await storeUnscreenedMessage(child, groupId, { text: 'Hello' });
  await deleteMessage(await getContext(child.id), { messageId: snapshot.id });

  await screenNewMessage(snapshot, Date.now());

  expect((await messages.get(snapshot.id)).state).toBe('removed');
});

test('a late trigger ignores a message that was erased', async () => {
  const snapshot = await storeUnscreenedMessage(child, groupId, { text: 'Hello' });
  await snapshot.ref.delete();

  await screenNewMessage(snapshot, Date.now());

  expect(await messages.find(snapshot.id)).toBeNull();
});

test('the scheduled job screens a message whose trigger was missed', async () => {
  const { id } = await storeUnscreenedMessage(child, groupId, { text: 'Hello' });

  await screenMissedMessages(addMinutes(Date.now(), 2).getTime());

  expect((await messages.get(id)).state).toBe('published');
});

test('an author’s delete erases the message', async () => {
  const { id } = await sendText('Hello');

  await callCommand(child.id, 'deleteMessage', { messageId: id });

  expect(await messages.get(id)).toMatchObject({ state: 'removed', text: '' });
});

test('a child cannot delete another’s message', async () => {
  const { id } = await sendText('Hello');

  await expectRefusal(callCommand((await createChild()).id, 'deleteMessage', { messageId: id }), 'notFound');
});

test('deleting a message leaves its urgent case open', async () => {
  const { id } = await sendText(AT_RISK_TEXT);

  await deleteMessage(await getContext(child.id), { messageId: id });

  expect(await moderationCases.get(`message_${id}`)).toMatchObject({ state: 'open', text: AT_RISK_TEXT });
});

test('messages are kept for 90 days', async () => {
  await submitMessage(child, groupId, { text: 'Hello' }, subDays(Date.now(), 91).getTime());
  const keptId = await submitMessage(child, groupId, { text: 'Hello' }, subDays(Date.now(), 89).getTime());

  await purgeExpiredMessages(Date.now());

  expect(await messages.list(messages.ref.where('groupId', '==', groupId))).toMatchObject([{ id: keptId }]);
});
