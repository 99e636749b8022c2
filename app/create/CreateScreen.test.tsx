import { screen, userEvent } from '@testing-library/react-native';

import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { listDrafts } from '@/services/drafts';
import { storeDraft } from '@/tests/support/draftSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { CreateScreen } from './CreateScreen';

const TILE_NAMES = ['Art canvas', 'Selfie', 'Text post', 'Write a quiz', 'Set a challenge'];

async function renderWithDraft(fields) {
  const fileStore = createMemoryFileStore();
  const draft = await storeDraft(fileStore, fields);
  return { draft, ...(await renderScreen(CreateScreen, { services: { fileStore } })) };
}

test.each([
  [{}, ['Art canvas', 'Selfie', 'Text post']],
  [{ toggles: { chat: true, posting: true, filters: false } }, ['Art canvas', 'Text post']],
  [{ toggles: { chat: true, posting: false, filters: true } }, ['Art canvas', 'Selfie']],
  [{ status: 'pending_consent' }, ['Art canvas']],
  [{ role: 'creator' }, TILE_NAMES],
])('an account with %j is offered %j', async (fields, names) => {
  await renderScreen(CreateScreen, { account: buildAccount(fields) });

  expect(TILE_NAMES.filter((name) => screen.queryByRole('button', { name }))).toEqual(names);
});

test('a draft opens on the canvas', async () => {
  const { draft, onNavigate } = await renderWithDraft();

  await userEvent.press(await screen.findByRole('button', { name: 'Drawing draft' }));

  expect(onNavigate).toHaveBeenCalledWith('Canvas', { draftId: draft.id });
});

test('a draft is deleted after a question', async () => {
  await renderWithDraft();

  await userEvent.press(await screen.findByRole('button', { name: 'Delete drawing draft' }));
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No drafts yet')).toBeOnTheScreen();
  expect(await listDrafts('koala')).toEqual([]);
});

test('the kept copy of a sent post is not listed', async () => {
  await renderWithDraft({ status: { state: 'sent', isScreened: true } });

  expect(await screen.findByText('No drafts yet')).toBeOnTheScreen();
});

test('a refused post raises a banner that leads to the reason', async () => {
  const status = { state: 'refused', reason: 'muted', isSeen: false };
  const { draft, onNavigate } = await renderWithDraft({ status });

  await userEvent.press(await screen.findByRole('button', { name: /^A post didn’t send/ }));

  expect(onNavigate).toHaveBeenCalledWith('ModerationPending', { draftId: draft.id });
});
