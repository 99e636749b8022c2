import { act, renderHook } from '@testing-library/react-native';

import { useStoredDraft } from './useStoredDraft';

jest.mock('@/context/AccountContext', () => ({ useAccount: () => ({ id: 'koala' }) }));

async function editTitle(storage) {
  const { result } = renderHook(() => useStoredDraft(storage, () => ({ form: { title: '' } })));
  await act(async () => {});
  await act(async () => result.current.updateForm((form) => (form.title = 'Whales')));
  return result.current;
}

test('a failed write keeps the edit and is reported', async () => {
  const storage = { read: async () => null, write: () => Promise.reject(new Error('The disk is full.')) };

  expect(await editTitle(storage)).toMatchObject({
    draft: { form: { title: 'Whales' } },
    hasStorageFailed: true,
  });
});

test('a draft that could not be read is not overwritten', async () => {
  const storage = { read: () => Promise.reject(new Error('The device is busy.')), write: jest.fn() };

  await editTitle(storage);

  expect(storage.write).not.toHaveBeenCalled();
});
