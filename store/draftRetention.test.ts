import { subDays } from 'date-fns/subDays';

import { listDrafts } from '@/services/drafts';
import { watchSentPost } from '@/services/publishQueue';
import { storeDraft } from '@/tests/support/draftSamples';
import { createLiveResult, createTestServices } from '@/tests/support/renderScreen';
import { buildAccount, buildPost } from '@/tests/support/samples';

import { createStore } from '.';
import { startDraftRetention } from './draftRetention';
import { loadDrafts } from './draftThunks';
import { accountReceived } from './sessionSlice';

jest.mock('@/services/publishQueue');

test.each([
  ['pending', 0, 1],
  ['rejected', 29, 1],
  ['rejected', 31, 0],
  ['published', 0, 0],
  ['removed', 0, 0],
])('a %s post sent %i days ago keeps %i copies', async (state, dayCount, copyCount) => {
  const services = createTestServices();
  const updatedAt = subDays(Date.now(), dayCount).getTime();
  await storeDraft(services.fileStore, { status: { state: 'sent', isScreened: false }, updatedAt });
  watchSentPost.mockReturnValue(createLiveResult(buildPost({ state })));
  const store = createStore(services);
  store.dispatch(accountReceived(buildAccount()));
  startDraftRetention(store);

  await store.dispatch(loadDrafts());

  expect(await listDrafts('koala')).toHaveLength(copyCount);
});
