import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/Button';
import { createFakePhotoPicker } from '@/dev/fakes/createFakePhotoPicker';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { listDrafts, readDraftPicture } from '@/services/drafts';
import { SAMPLE_ARTWORK, storeDraft } from '@/tests/support/draftSamples';
import { renderScreen } from '@/tests/support/renderScreen';

import { CanvasScreen } from './CanvasScreen';

const Stack = createNativeStackNavigator();

let fileStore;
let photoPicker;

beforeEach(() => {
  // The autosave timer fires only when a test advances it.
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  fileStore = createMemoryFileStore();
  photoPicker = createFakePhotoPicker();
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
  const result = await renderScreen(Navigator, { services: { fileStore, photoPicker } });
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
  await pressButton('Leave anyway');

  expect(await listDrafts('koala')).toEqual([]);
});

test('closing an untouched canvas asks nothing', async () => {
  await openCanvas();

  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('closing a new drawing that was cleared asks first', async () => {
  await openCanvas();
  await addGif();
  await pressButton('Clear');

  await pressButton('Close');

  expect(screen.getByText('Leave it blank?')).toBeOnTheScreen();
});

test('closing a stored drawing that was cleared asks first', async () => {
  await openCanvas({ draftId: (await storeDraft(fileStore)).id });
  await pressButton('Clear');

  await pressButton('Close');

  expect(screen.getByText('Leave it blank?')).toBeOnTheScreen();
});

test('an edit that ends in the background is saved without a timer', async () => {
  await openCanvas();
  await pressButton('GIFs');
  const { currentState } = AppState;
  AppState.currentState = 'background';

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Wow!' })));
  AppState.currentState = currentState;

  await expectStoredGif();
});

describe.each([
  ['the file store', () => (fileStore.write = jest.fn(fileStore.write))],
  ['AsyncStorage', () => AsyncStorage.setItem],
])('when %s is full', (_name, getWriteMock) => {
  let makeRoom;

  beforeEach(async () => {
    const writeMock = getWriteMock();
    const write = writeMock.getMockImplementation();
    makeRoom = () => writeMock.mockImplementation(write);
    writeMock.mockImplementation(() => Promise.reject(new Error('The disk is full.')));
    await openCanvas();
    await addGif();
    await act(() => jest.advanceTimersByTimeAsync(1000));
  });

  afterEach(() => makeRoom());

  test('the canvas says so', () => {
    expect(screen.getByText('Can’t save on this device')).toBeOnTheScreen();
  });

  test('Close asks, and keeps the drawing on screen', async () => {
    await pressButton('Close');
    await pressButton('Stay here');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('the child can leave anyway', async () => {
    await pressButton('Close');
    await pressButton('Leave anyway');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('the drawing is saved once there is room', async () => {
    makeRoom();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    await expectStoredGif();
  });
});

test.each([
  [[], 1],
  [['library'], 0],
])('with the denied sources %j, Paper has %i photo buttons', async (sources, buttonCount) => {
  sources.forEach((source) => photoPicker.deniedSources.add(source));
  await openCanvas();

  await pressButton('Paper');

  expect(screen.queryAllByRole('button', { name: 'Draw on a photo' })).toHaveLength(buttonCount);
});

test('Next carries the challenge to the Publish screen', async () => {
  const { onNavigate } = await openCanvas({ challengeId: 'today' });
  await addGif();

  await pressButton('Next');

  const [draft] = await listDrafts('koala');
  expect(draft.challengeId).toBe('today');
  expect(onNavigate).toHaveBeenCalledWith('Publish', { draftId: draft.id });
});

test('a truncated drawing is restored from its thumbnail, and the child is told', async () => {
  const draft = await storeDraft(fileStore);
  await fileStore.write(`koala/drafts/${draft.id}.artwork.v1`, '{"version":');

  await openCanvas({ draftId: draft.id });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('We rescued this drawing')).toBeOnTheScreen();
  expect(await readDraftPicture(fileStore, draft)).toMatchObject({
    artwork: SAMPLE_ARTWORK,
    isRepaired: false,
  });
});

test('a failed read opens no blank canvas in the drawing’s place', async () => {
  const { id } = await storeDraft(fileStore);
  fileStore.read = () => Promise.reject(new Error('The device is busy.'));

  await openCanvas({ draftId: id });

  expect(await screen.findByText('This draft won’t open')).toBeOnTheScreen();
});
