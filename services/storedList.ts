import { z } from 'zod';

import { CommandError } from '@/domain/errors';

import { defineStoredValue } from './deviceStorage';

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
  let lastUpdate: Promise<unknown> = Promise.resolve();

  return {
    read,
    // Updates run one at a time, because each reads the list and then writes it.
    update(userId, getNextItems) {
      const update = lastUpdate
        .then(async () => storedValue.write(userId, getNextItems(await read(userId))))
        .catch((error: unknown) => {
          throw new CommandError('storageFailed', String(error));
        });
      lastUpdate = update.catch(() => {});
      return update;
    },
  };
}
