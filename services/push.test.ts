import { watchNotifications } from './notifications';
import { createInAppPush } from './push';

jest.mock('./notifications', () => ({ watchNotifications: jest.fn() }));
jest.mock('./keepSubscribed', () => ({ keepSubscribed: (liveQuery, observer) => liveQuery(observer) }));

const OLD = { id: 'old', createdAt: 1000 };
const NEW = { id: 'new', createdAt: 2000 };

/** `deliver` plays one result of the notifications listener, newest first. */
async function registerPush(currentUser = { uid: 'koala' }) {
  const observers = new Set();
  watchNotifications.mockReturnValue((observer) => {
    observers.add(observer);
    return () => observers.delete(observer);
  });
  const push = createInAppPush({ auth: { authStateReady: async () => {}, currentUser }, firestore: {} });
  const receivedIds = [];
  push.onMessage(({ id }) => receivedIds.push(id));
  const unregister = await push.register();
  const deliver = (notifications) => observers.forEach(({ onData }) => onData({ items: notifications }));
  return { receivedIds, deliver, unregister };
}

test.each([
  ['a notification from before registration is not delivered', [[OLD]], []],
  ['a later notification is delivered', [[OLD], [NEW, OLD]], ['new']],
  ['the first notification of an account is delivered', [[], [NEW]], ['new']],
  ['a repeated result is delivered once', [[OLD], [NEW, OLD], [NEW, OLD]], ['new']],
  ['deleting the newest notification delivers nothing', [[NEW, OLD], [OLD]], []],
])('%s', async (_title, results, expectedIds) => {
  const { receivedIds, deliver } = await registerPush();

  results.forEach(deliver);

  expect(receivedIds).toEqual(expectedIds);
});

test('nothing is delivered after unregistering', async () => {
  const { receivedIds, deliver, unregister } = await registerPush();
  deliver([OLD]);

  unregister();
  deliver([NEW, OLD]);

  expect(receivedIds).toEqual([]);
});

test('nothing is delivered while signed out', async () => {
  const { receivedIds, deliver } = await registerPush(null);

  deliver([]);
  deliver([NEW]);

  expect(receivedIds).toEqual([]);
});
