import { findFaces } from './findFaces';

const FRAME = { pixels: new Uint8Array(), size: 1024 };

function createFace(x, boxScore = 0.9) {
  return { boxScore, faceScore: 1, landmarks: {}, bounds: { x, y: 500, scale: 100, angle: 0 } };
}

/** Reports `closeUpFaces` for a region of 2.5 face heights, and `faces` for every other region. */
function createDetector(faces, closeUpFaces = []) {
  return async (_frame, region) => (region.scale === 250 ? closeUpFaces : faces);
}

test('merges overlapping detections into one face', async () => {
  expect(await findFaces(FRAME, createDetector([createFace(500), createFace(530)]))).toHaveLength(1);
});

test('keeps two touching faces apart', async () => {
  expect(await findFaces(FRAME, createDetector([createFace(500), createFace(570)]))).toHaveLength(2);
});

test('stops at two faces', async () => {
  const detector = createDetector([createFace(100), createFace(400), createFace(700)]);

  expect(await findFaces(FRAME, detector)).toHaveLength(2);
});

test('counts a low-scoring detection that a close-up confirms', async () => {
  const detector = createDetector([createFace(500, 0.4)], [createFace(500, 0.8)]);

  expect(await findFaces(FRAME, detector)).toHaveLength(1);
});

test('drops a low-scoring detection that a close-up does not confirm', async () => {
  const detector = createDetector([createFace(500, 0.4)], [createFace(500, 0.6)]);

  expect(await findFaces(FRAME, detector)).toHaveLength(0);
});

test('counts a box without a mesh that a close-up confirms', async () => {
  const box = { ...createFace(500), faceScore: 0.3, landmarks: null };

  expect(await findFaces(FRAME, createDetector([box], [createFace(500)]))).toHaveLength(1);
});
