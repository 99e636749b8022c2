import { capture } from './capture';
import { pressButton, selectTab, test } from '../support/browser';

test('home', async ({ openApp }) => {
  const page = await openApp('child');
  await capture(page, 'home');
  await pressButton(page, /^Notifications/);
  await capture(page, 'notifications');
  await pressButton(page, /We couldn’t share your post/);
  await capture(page, 'post-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await selectTab(page, 'Me');
  await capture(page, 'me');
  await pressButton(page, 'Settings');
  await capture(page, 'settings');
  await pressButton(page, 'Sign out');
  await capture(page, 'settings-sign-out');
});
