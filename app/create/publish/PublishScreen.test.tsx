import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { listDrafts } from '@/services/drafts';
import { watchMyGroups } from '@/services/groups';
import { attemptFailed } from '@/store/draftsSlice';
import { connectivityChanged } from '@/store/sessionSlice';
import { storeDraft } from '@/tests/support/draftSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { ModerationPendingScreen } from './ModerationPendingScreen';
import { PublishScreen } from './PublishScreen';

jest.mock('@/services/groups');

const CAT_CLUB = { id: 'cats', name: 'Cat Club', iconId: 'cat', state: 'active' };

beforeEach(() => watchMyGroups.mockReturnValue(createLiveResult([])));

async function renderDraft(Screen, fields = {}, account = buildAccount()) {
  const fileStore = createMemoryFileStore();
  const { id } = await storeDraft(fileStore, fields);
  const result = await renderScreen(Screen, { account, params: { draftId: id }, services: { fileStore } });
  await act(async () => {});
  return result;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await act(async () => {});
}

describe('Publish', () => {
  test('the draft is queued for the chosen Group after the safety reminder', async () => {
    watchMyGroups.mockReturnValue(createLiveResult([CAT_CLUB]));
    await renderDraft(PublishScreen);
    fireEvent.changeText(screen.getByLabelText('Caption'), 'My cat');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Cat Club' }));

    await pressButton('Publish');
    await pressButton('Got it!');

    expect(await listDrafts('koala')).toMatchObject([
      { caption: 'My cat', groupId: 'cats', status: { state: 'queued' } },
    ]);
  });

  test('a child in no Group is not asked where to share', async () => {
    await renderDraft(PublishScreen);

    expect(screen.queryByText('Share with')).toBeNull();
  });

  test('a challenge entry is offered no Group', async () => {
    watchMyGroups.mockReturnValue(createLiveResult([CAT_CLUB]));
    await renderDraft(PublishScreen, { challengeId: 'today' });

    expect(screen.queryByText('Cat Club')).toBeNull();
  });

  test('typed text is kept in the draft', async () => {
    await renderScreen(PublishScreen);

    fireEvent.changeText(screen.getByLabelText('Your words'), 'Knock knock');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await listDrafts('koala')).toMatchObject([{ kind: 'text', caption: 'Knock knock' }]);
  });

  test.each([
    [{ tagText: 'sam@mail.com' }, 'That looks like an email'],
    [{ tagText: 'a b c d e f' }, /^Pick up to 5 tags/],
    [{ caption: 'ha '.repeat(100) }, /^That’s a bit long/],
  ])('case %# is refused with %s', async (fields, message) => {
    await renderDraft(PublishScreen, fields);

    await pressButton('Publish');

    expect(screen.getAllByText(message)[0]).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Got it!' })).toBeNull();
  });

  test.each([
    [{}, { status: 'muted' }, /sharing break/],
    [{}, { toggles: { chat: true, posting: false, filters: true } }, /Posting is turned off/],
    [{ kind: 'selfie' }, {}, /needs to sign a form/],
    [{ kind: 'selfie', isShareable: false }, { hasSelfieConsent: true }, /just your face/],
  ])(
    'a draft with %j of an account with %j stays private, with the reason',
    async (fields, account, reason) => {
      await renderDraft(PublishScreen, fields, buildAccount(account));

      expect(screen.getByText(reason)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
    },
  );
});

describe('Moderation Pending', () => {
  test.each([
    ['art', /A real person checks every picture/],
    ['text', /Words usually take just a moment/],
  ])('a sent %s post says who checks it', async (kind, message) => {
    await renderDraft(ModerationPendingScreen, { kind, status: { state: 'sent', isScreened: false } });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a post queued offline is saved for later', async () => {
    const { store } = await renderDraft(ModerationPendingScreen, { status: { state: 'queued' } });

    act(() => void store.dispatch(connectivityChanged(false)));

    expect(screen.getByText('Saved for later')).toBeOnTheScreen();
  });

  test('a canceled post returns to the drafts', async () => {
    await renderDraft(ModerationPendingScreen, { status: { state: 'queued', isCancelable: true } });

    await pressButton('Don’t send it');

    expect(await listDrafts('koala')).toMatchObject([{ status: { state: 'editing' } }]);
  });

  test('a post that may be on the server cannot be canceled', async () => {
    await renderDraft(ModerationPendingScreen, { status: { state: 'queued' } });

    expect(screen.queryByRole('button', { name: 'Don’t send it' })).toBeNull();
  });

  test('a post that full storage holds up says so', async () => {
    const postId = '7b0f4a52-3c1d-4e8a-9f6b-2d5c8e1a7b34';
    const { store } = await renderDraft(ModerationPendingScreen, { postId, status: { state: 'queued' } });

    act(() => void store.dispatch(attemptFailed({ postId, code: 'storageFailed' })));

    expect(screen.getByText('This device may be full')).toBeOnTheScreen();
  });

  test('a second challenge entry is refused with the rule', async () => {
    const status = { state: 'refused', reason: 'alreadyEntered', isSeen: false };
    await renderDraft(ModerationPendingScreen, { challengeId: 'today', status });

    expect(screen.getByText(/one entry per day/)).toBeOnTheScreen();
  });
});
