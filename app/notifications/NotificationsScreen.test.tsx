import { screen, userEvent } from '@testing-library/react-native';

import { notificationSchema } from '@/domain/notifications';
import { watchNotifications } from '@/services/notifications';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_AUTHOR, SAMPLE_TIME } from '@/tests/support/samples';

import { NotificationsScreen } from './NotificationsScreen';

jest.mock('@/services/notifications');

function stubNotification(type, refId) {
  const fields = { id: 'notification', userId: 'koala', read: false, createdAt: SAMPLE_TIME };
  const notification = notificationSchema.parse({
    ...fields,
    type,
    refId,
    actorId: 'panda',
    actor: SAMPLE_AUTHOR,
  });
  watchNotifications.mockReturnValue(createLiveResult({ items: [notification], documentCount: 1 }));
}

test.each([
  ['friendRequest', 'panda', 'Profile', { userId: 'panda' }],
  ['friendAccepted', 'panda', 'Profile', { userId: 'panda' }],
  ['like', 'post', 'PostDetail', { postId: 'post' }],
])('a %s notification opens its target', async (type, refId, expectedRoute, expectedParams) => {
  stubNotification(type, refId);
  const { onNavigate } = await renderScreen(NotificationsScreen);

  await userEvent.press(await screen.findByRole('button', { name: /JollyPanda88/ }));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

test('a hidden user’s notification is not listed', async () => {
  stubNotification('like', 'post');

  await renderScreen(NotificationsScreen, { account: buildAccount({ hiddenUserIds: ['panda'] }) });

  expect(await screen.findByText('All quiet in the cove')).toBeOnTheScreen();
});
