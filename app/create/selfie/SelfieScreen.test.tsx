import { act, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createFakePhotoPicker } from '@/dev/fakes/createFakePhotoPicker';
import { listDrafts, readDraftPicture } from '@/services/drafts';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount } from '@/tests/support/samples';

import { selfieCameraRequest } from './selfieCameraRequest';
import { SelfieScreen } from './SelfieScreen';
import { useResumeSelfie } from './useResumeSelfie';

const PHOTO_URI = 'data:image/jpeg;base64,PLAIN';
const FILTERED_URI = 'data:image/jpeg;base64,FILTERED';

let sendMessage;
let choosePhoto;

beforeEach(() => {
  sendMessage = jest.fn();
  choosePhoto = jest.fn(async () => PHOTO_URI);
});

function WebFrame({ ref, onMessage, onError }) {
  useImperativeHandle(ref, () => ({ sendMessage }));
  return <View testID="page" onMessage={onMessage} onError={onError} />;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function sendPageMessage(message) {
  return act(async () => screen.getByTestId('page').props.onMessage(JSON.stringify(message)));
}

async function takePhoto() {
  const result = await renderScreen(SelfieScreen, {
    services: { WebFrame, photoPicker: createFakePhotoPicker(choosePhoto) },
  });
  await pressButton('Open the camera');
  return result;
}

async function analyzePhoto(faceCount) {
  const result = await takePhoto();
  await sendPageMessage({
    type: 'analyzed',
    faceCount,
    previews: [{ filterId: 'puppy', uri: FILTERED_URI }],
  });
  return result;
}

test('the camera is not offered when filters are turned off', async () => {
  await renderScreen(SelfieScreen, {
    account: buildAccount({ toggles: { chat: true, posting: true, filters: false } }),
  });

  expect(screen.getByText('Selfies are turned off by your grown-up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open the camera' })).toBeNull();
});

test('refusing the permission prompt shows the explanation', async () => {
  const photoPicker = {
    getPermission: async () => 'undetermined',
    pickPhoto: async () => ({ status: 'denied' }),
  };
  await renderScreen(SelfieScreen, { services: { photoPicker } });

  await pressButton('Open the camera');

  expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
});

test('the page receives the photo once it is ready', async () => {
  await takePhoto();

  await sendPageMessage({ type: 'ready' });

  expect(sendMessage).toHaveBeenCalledWith({ type: 'setPhoto', photoUri: PHOTO_URI });
});

test('a filter that is selected while the page loads reaches it', async () => {
  await takePhoto();
  await userEvent.press(screen.getByRole('radio', { name: 'Silly Pup' }));
  sendMessage.mockClear();

  await sendPageMessage({ type: 'ready' });

  expect(sendMessage).toHaveBeenCalledWith({ type: 'selectFilter', filterId: 'puppy' });
});

test('an invalid message is ignored', async () => {
  await takePhoto();

  await sendPageMessage({ type: 'analyzed', faceCount: 'one', previews: [] });

  expect(screen.getByText('Finding your face…')).toBeOnTheScreen();
});

test('several faces allow only a retake', async () => {
  await analyzePhoto(2);

  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
    'Retake',
  ]);
});

test('a canceled retake keeps the photo and the filter', async () => {
  await analyzePhoto(1);
  await userEvent.press(screen.getByRole('radio', { name: 'Silly Pup' }));
  choosePhoto.mockResolvedValue(null);

  await pressButton('Retake');

  expect(screen.getByRole('radio', { name: 'Silly Pup' })).toBeChecked();
});

test.each([0, null])('with a faceCount of %s the draft is not shareable', async (faceCount) => {
  await analyzePhoto(faceCount);

  await pressButton('Keep it');
  await sendPageMessage({ type: 'exported', photoUri: FILTERED_URI, isAnchored: false });

  expect(await listDrafts('koala')).toMatchObject([{ kind: 'selfie', isShareable: false }]);
});

test('the draft holds the filtered photo', async () => {
  const { services } = await analyzePhoto(1);

  await pressButton('Draw on it');
  await sendPageMessage({ type: 'exported', photoUri: FILTERED_URI, isAnchored: true });

  const [draft] = await listDrafts('koala');
  expect((await readDraftPicture(services.fileStore, draft)).photoUri).toBe(FILTERED_URI);
});

test('a page that failed to load is retried with the same photo', async () => {
  await takePhoto();
  act(() => screen.getByTestId('page').props.onError());

  await pressButton('Try again');
  await sendPageMessage({ type: 'ready' });

  expect(sendMessage).toHaveBeenCalledWith({ type: 'setPhoto', photoUri: PHOTO_URI });
});

test('a page that never answers is explained', async () => {
  await takePhoto();

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('The disguises didn’t load')).toBeOnTheScreen();
});

describe('after Android ends the app behind the camera', () => {
  function Home() {
    useResumeSelfie();
    return null;
  }

  function launchApp(account = buildAccount()) {
    return renderScreen(Home, {
      account,
      services: { photoPicker: { takePendingPhoto: async () => PHOTO_URI } },
    });
  }

  test('Selfie reopens with the photo', async () => {
    choosePhoto.mockReturnValue(new Promise(() => {}));
    await takePhoto();

    const { onNavigate } = await launchApp();

    expect(onNavigate).toHaveBeenCalledWith('Selfie', { photoUri: PHOTO_URI });
  });

  test('Selfie does not reopen in quiet hours', async () => {
    await selfieCameraRequest.write('koala', {});
    const quietWindow = { startsAt: Date.now() - 60_000, endsAt: Date.now() + 3_600_000 };

    const { onNavigate } = await launchApp(buildAccount({ quietWindow }));

    expect(onNavigate).not.toHaveBeenCalled();
  });

  test('a sibling’s photo is dropped', async () => {
    await selfieCameraRequest.write('panda', {});

    const { onNavigate } = await launchApp();

    expect(onNavigate).not.toHaveBeenCalled();
  });

  test('the page receives the resumed photo', async () => {
    await renderScreen(SelfieScreen, { params: { photoUri: PHOTO_URI }, services: { WebFrame } });

    await sendPageMessage({ type: 'ready' });

    expect(sendMessage).toHaveBeenCalledWith({ type: 'setPhoto', photoUri: PHOTO_URI });
  });
});
