import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getStrokeShapes } from '@/domain/artwork/brushes';
import { createEmptyArtwork } from '@/domain/artwork/schema';
import { renderWithTheme } from '@/tests/support/renderWithTheme';

import { ArtworkEditor } from './ArtworkEditor';

jest.mock('@/domain/artwork/brushes', () => {
  const brushes = jest.requireActual('@/domain/artwork/brushes');
  return { ...brushes, getStrokeShapes: jest.fn(brushes.getStrokeShapes) };
});

const DOT = { tool: 'pen', color: '#112233', size: 10, isMirrored: false, points: [5, 5] };
const KOALA = { stickerId: 'koala', x: 500, y: 500, size: 200, rotation: 0 };
const WOW = { gifId: 'wow', x: 500, y: 500, size: 200, rotation: 0 };

/** Renders a canvas of 1080 points, so that points equal canvas units. Returns the `onChange` mock. */
async function renderEditor(fields = {}, props = {}) {
  const onChange = jest.fn();
  renderWithTheme(
    <ArtworkEditor
      initialArtwork={{ ...createEmptyArtwork(), ...fields }}
      photoUri={null}
      saveStatus="idle"
      nextLabel="Next"
      onChange={onChange}
      onClose={jest.fn()}
      onNext={jest.fn()}
      {...props}
    />,
  );
  fireEvent(screen.getByTestId('canvas-area'), 'layout', {
    nativeEvent: { layout: { width: 1104, height: 2000 } },
  });
  await flushUpdates();
  return onChange;
}

/** The gesture detector takes new callbacks in a later tick. */
function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(1));
}

function getLastArtwork(onChange) {
  return onChange.mock.lastCall[0];
}

async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

async function dragFinger(points, testId = 'canvas-pan') {
  const [startX, startY] = points[0];
  const events = points.map(([x, y]) => ({ x, y, translationX: x - startX, translationY: y - startY }));
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      { ...events[0], state: State.ACTIVE },
      ...events.slice(1),
      { ...events.at(-1), state: State.END },
    ]),
  );
  await flushUpdates();
}

test('opening the editor reports no change', async () => {
  expect(await renderEditor({ strokes: [DOT] })).not.toHaveBeenCalled();
});

test('Next is disabled while the artwork is empty', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a drag draws with the selected tool, color and mirror mode', async () => {
  const onChange = await renderEditor();
  await pressControl('Crayon');
  await pressControl('Red');
  await pressControl('Mirror');

  await dragFinger([
    [100, 100],
    [200, 150],
  ]);

  expect(getLastArtwork(onChange).strokes).toEqual([
    { tool: 'crayon', color: '#F0443E', size: 40, isMirrored: true, points: [100, 100, 200, 150] },
  ]);
});

test('a tap makes a dot', async () => {
  const onChange = await renderEditor();

  await dragFinger([[100, 100]]);

  expect(getLastArtwork(onChange).strokes[0].points).toEqual([100, 100]);
});

test('drawing does not recompute the finished strokes', async () => {
  await renderEditor({ strokes: [DOT] });
  getStrokeShapes.mockClear();

  await dragFinger([
    [100, 100],
    [200, 150],
  ]);

  expect(new Set(getStrokeShapes.mock.calls.map(([stroke]) => stroke.tool))).toEqual(new Set(['brush']));
});

test('picking a color puts the eraser down', async () => {
  await renderEditor();
  await pressControl('Eraser');

  await pressControl('Red');

  expect(screen.getByRole('radio', { name: 'Brush' })).toBeChecked();
});

test('a mixed color becomes the paint', async () => {
  const onChange = await renderEditor();
  await pressControl('More colors');
  fireEvent(screen.getByLabelText('Dark to light'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await pressControl('Use my color');

  await dragFinger([[100, 100]]);

  expect(getLastArtwork(onChange).strokes[0].color).toBe('#2A54F8');
});

test('Undo brings back a cleared drawing', async () => {
  const onChange = await renderEditor({ strokes: [DOT], stickers: [KOALA] });
  await pressControl('Clear');

  await pressControl('Undo');

  expect(getLastArtwork(onChange)).toMatchObject({ strokes: [DOT], stickers: [KOALA] });
});

test('Redo repeats an undone change of paper', async () => {
  const onChange = await renderEditor();
  await pressControl('Paper');
  await pressControl('Stars');
  await pressControl('Done');
  await pressControl('Undo');

  await pressControl('Redo');

  expect(getLastArtwork(onChange).background).toEqual({ color: '#FFFFFF', pattern: 'stars' });
});

test('a sticker found by search is added', async () => {
  const onChange = await renderEditor();
  await pressControl('Stickers');
  fireEvent.changeText(screen.getByLabelText('Search stickers'), ' PIÑATA ');

  await pressControl('pinata');

  expect(getLastArtwork(onChange).stickers).toMatchObject([{ stickerId: 'pinata' }]);
});

test('a drag that starts on a sticker moves it and draws nothing', async () => {
  const onChange = await renderEditor({ stickers: [KOALA] });

  await dragFinger([
    [520, 500],
    [720, 400],
  ]);

  expect(getLastArtwork(onChange)).toMatchObject({ strokes: [], stickers: [{ x: 700, y: 400 }] });
});

test('the handle resizes a GIF with one finger', async () => {
  const onChange = await renderEditor({ gifs: [WOW] });
  await dragFinger([[500, 500]]);

  await dragFinger(
    [
      [0, 0],
      [50, 50],
    ],
    'handle-pan',
  );

  expect(getLastArtwork(onChange).gifs[0].size).toBe(300);
});

test('Remove deletes the selected sticker', async () => {
  const onChange = await renderEditor({ stickers: [KOALA] });
  await dragFinger([[500, 500]]);

  await pressControl('Remove');

  expect(getLastArtwork(onChange).stickers).toEqual([]);
});

test('a tap beside the selected sticker makes no dot', async () => {
  const onChange = await renderEditor({ stickers: [KOALA] });
  await dragFinger([[500, 500]]);

  await dragFinger([[50, 50]]);

  expect(onChange).not.toHaveBeenCalled();
});

test('an almost full picture gets a warning', async () => {
  await renderEditor({ strokes: Array(1700).fill(DOT) });

  expect(screen.getByText('Almost full')).toBeOnTheScreen();
});

test('a full picture refuses another stroke and says why', async () => {
  const onChange = await renderEditor({ strokes: Array(2000).fill(DOT) });

  await dragFinger([
    [100, 100],
    [200, 150],
  ]);

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByText('Your picture is full')).toBeOnTheScreen();
});

test('a seventh GIF is refused', async () => {
  await renderEditor({ gifs: Array(6).fill(WOW) });

  await pressControl('GIFs');

  expect(screen.getByText('No room for more GIFs')).toBeOnTheScreen();
});

test('a picked photo becomes the background', async () => {
  const onChange = await renderEditor({}, { onPickPhoto: async () => true });
  await pressControl('Paper');

  await pressControl('Draw on a photo');

  expect(getLastArtwork(onChange).hasPhoto).toBe(true);
});

test('a canceled photo picker changes nothing', async () => {
  const onChange = await renderEditor({}, { onPickPhoto: async () => false });
  await pressControl('Paper');

  await pressControl('Draw on a photo');

  expect(onChange).not.toHaveBeenCalled();
});

test('photo import is hidden without a picker', async () => {
  await renderEditor();

  await pressControl('Paper');

  expect(screen.queryByLabelText('Draw on a photo')).toBeNull();
});

test('a selfie has no Paper button', async () => {
  await renderEditor({ hasPhoto: true }, { isPhotoLocked: true });

  expect(screen.queryByLabelText('Paper')).toBeNull();
});

test('Clear keeps the photo', async () => {
  const onChange = await renderEditor({ hasPhoto: true, strokes: [DOT] });

  await pressControl('Clear');

  expect(getLastArtwork(onChange)).toMatchObject({ hasPhoto: true, strokes: [] });
});

test('a failed save is shown', async () => {
  await renderEditor({}, { saveStatus: 'failed' });

  expect(screen.getByText('Couldn’t save your drawing')).toBeOnTheScreen();
});
