import AsyncStorage from '@react-native-async-storage/async-storage';

/** Rejects each read of a key that contains `name`, until the returned function is called. */
export function failStoredReads(name) {
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    key.includes(name) ? Promise.reject(new Error('The device is busy.')) : getItem(key),
  );
  return () => AsyncStorage.getItem.mockImplementation(getItem);
}
