import { capture } from './capture';
import { pressButton, test } from '../support/browser';

test('review', async ({ openApp }) => {
  const page = await openApp('moderator');
  await capture(page, 'review');
  await pressButton(page, 'Reject');
  await capture(page, 'review-reject');
});
