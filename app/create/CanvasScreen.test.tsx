import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/Button';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { listDrafts, readDraftPicture } from '@/services/drafts';
import { storeDraft } from '@/tests/support/draftSamples';
import { renderScreen } from '@/tests/support/renderScreen';

import { CanvasScreen } from './CanvasScreen';

const Stack = createNativeStackNavigator();

let fileStore;

beforeEach(() => {
  // The autosave timer fires only when a test advances it.
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  fileStore = createMemoryFileStore();
});

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await act(async () => {});
}

/** Opens the canvas over another screen, so that it can close. */
async function openCanvas(params) {
  function Launcher() {
    const navigation = useNavigation();
    return <Button label="Open" onPress={() => navigation.navigate('Canvas', params)} />;
  }
  function Navigator() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Launcher" component={Launcher} />
        <Stack.Screen name="Canvas" component={CanvasScreen} />
      </Stack.Navigator>
    );
  }
  const result = await renderScreen(Navigator, { services: { fileStore } });
  await pressButton('Open');
  return result;
}

async function addGif() {
  await pressButton('GIFs');
  await pressButton('Wow!');
}

async function expectStoredGif() {
  const [draft] = await listDrafts('koala');
  expect((await readDraftPicture(fileStore, draft)).artwork.gifs).toMatchObject([{ gifId: 'wow' }]);
}

test('closing the canvas saves the newest edit', async () => {
  await openCanvas();
  await addGif();

  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  await expectStoredGif();
});

test('leaving the foreground saves the newest edit', async () => {
  await openCanvas();
  await addGif();

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('background')),
  );

  await expectStoredGif();
});

test('a drawing that was undone leaves no draft', async () => {
  await openCanvas();
  await addGif();
  await pressButton('Undo');

  await pressButton('Close');

  expect(await listDrafts('koala')).toEqual([]);
});

test('a failed save is shown, and leaving then asks', async () => {
  fileStore.write = () => Promise.reject(new Error('The disk is full.'));
  await openCanvas();
  await addGif();
  expect(await screen.findByText('Couldn’t save your drawing')).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('Leave anyway');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Next carries the challenge to the Publish screen', async () => {
  const { onNavigate } = await openCanvas({ challengeId: 'today' });
  await addGif();

  await pressButton('Next');

  const [draft] = await listDrafts('koala');
  expect(draft.challengeId).toBe('today');
  expect(onNavigate).toHaveBeenCalledWith('Publish', { draftId: draft.id });
});

test('an unreadable file opens no blank canvas in its place', async () => {
  const { id } = await storeDraft(fileStore);
  await fileStore.write(`koala/drafts/${id}.artwork.v1`, '{"version":');

  await openCanvas({ draftId: id });

  expect(await screen.findByText('This draft won’t open')).toBeOnTheScreen();
});
