import { capture } from './capture';
import { test } from '../support/browser';

test('family', async ({ openApp }) => {
  await capture(await openApp('parent'), 'family');
});
