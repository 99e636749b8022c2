import { z } from 'zod';

import { defineStoredValue } from './deviceStorage';
import { createStorageQueue } from './storageQueue';

/** A list on the device, one per account. A missing or corrupt list reads as empty. */
export interface StoredList<Item> {
  read: (userId: string) => Promise<Item[]>;
  /** Rejects with `storageFailed`. */
  update: (userId: string, getNextItems: (items: Item[]) => Item[]) => Promise<void>;
}

export function defineStoredList<Item>(
  name: string,
  version: number,
  itemSchema: z.ZodType<Item>,
): StoredList<Item> {
  const storedValue = defineStoredValue(name, version, z.array(itemSchema));
  const read = async (userId: string): Promise<Item[]> => (await storedValue.read(userId)) ?? [];
  const runExclusively = createStorageQueue();

  return {
    read,
    update: (userId, getNextItems) =>
      runExclusively(async () => storedValue.write(userId, getNextItems(await read(userId)))),
  };
}
