import { mockDisk } from 'expo-file-system';

import { deviceFileStore } from './deviceFileStore';

// Follows the native modules: a write is not atomic, and an overwriting move deletes its target first.
jest.mock('expo-file-system', () => {
  const mockDisk = { files: new Map(), remainingStepCount: Infinity, isFull: false };
  const { files } = mockDisk;
  function runStep(step) {
    if (mockDisk.remainingStepCount-- <= 0) throw new Error('The process was killed.');
    step();
  }
  function File(_root, path) {
    return {
      path,
      exists: files.has(path),
      text: async () => files.get(path),
      create: () => runStep(() => files.set(path, '')),
      write: (text) => {
        runStep(() => files.set(path, text.slice(0, 1)));
        if (mockDisk.isFull) throw new Error('The disk is full.');
        runStep(() => files.set(path, text));
      },
      delete: () => runStep(() => files.delete(path)),
      moveSync: (target, { overwrite = false } = {}) => {
        if (overwrite) runStep(() => files.delete(target.path));
        runStep(() => files.set(target.path, files.get(path)).delete(path));
      },
    };
  }
  function Directory(_root, path) {
    return {
      exists: true,
      list: () => [...files.keys()].map((key) => ({ name: key.slice(path.length + 1) })),
    };
  }
  return { mockDisk, File, Directory, Paths: {} };
});

const PATH = 'koala/drawing';
const WRITE_STEP_COUNTS = [0, 1, 2, 3, 4, 5, 6];

async function killWriteAfter(stepCount) {
  mockDisk.remainingStepCount = stepCount;
  await expect(deviceFileStore.write(PATH, 'new')).rejects.toThrow('killed');
  mockDisk.remainingStepCount = Infinity;
}

beforeEach(async () => {
  mockDisk.files.clear();
  mockDisk.isFull = false;
  await deviceFileStore.write(PATH, 'old');
});

test('a write replaces the content and leaves one file', async () => {
  await deviceFileStore.write(PATH, 'new');

  expect([...mockDisk.files]).toEqual([[PATH, 'new']]);
});

test('a write to a full disk leaves only the previous content', async () => {
  mockDisk.isFull = true;

  await expect(deviceFileStore.write(PATH, 'new')).rejects.toThrow('full');

  expect([...mockDisk.files]).toEqual([[PATH, 'old']]);
});

test.each(WRITE_STEP_COUNTS)('a write killed after %i steps leaves a whole version', async (stepCount) => {
  await killWriteAfter(stepCount);

  expect(await deviceFileStore.read(PATH)).toMatch(/^(old|new)$/);
});

test.each(WRITE_STEP_COUNTS)('a write killed after %i steps is listed as one file', async (stepCount) => {
  await killWriteAfter(stepCount);

  expect(await deviceFileStore.list('koala')).toEqual(['drawing']);
});

test.each(WRITE_STEP_COUNTS)('removal erases what a write killed after %i steps left', async (stepCount) => {
  await killWriteAfter(stepCount);

  await deviceFileStore.remove(PATH);

  expect(mockDisk.files.size).toBe(0);
});
