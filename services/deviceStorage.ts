import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** A typed AsyncStorage value. `scope` is an account's uid, or `DEVICE_SCOPE` for shared settings. */
export interface StoredValue<Value> {
  /** Resolves to null when nothing is stored or the stored JSON does not match the schema. */
  read: (scope: string) => Promise<Value | null>;
  write: (scope: string, value: Value) => Promise<void>;
  remove: (scope: string) => Promise<void>;
}

export type KeyValueStorage = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

export const DEVICE_SCOPE = 'device';

function getScopePrefix(scope: string): string {
  return `doodlecove/${scope}/`;
}

/** `version` is part of the key: a format change takes a new version and migrates from the old one. */
export function defineStoredValue<Value>(
  name: string,
  version: number,
  schema: z.ZodType<Value>,
  storage: KeyValueStorage = AsyncStorage,
): StoredValue<Value> {
  const getKey = (scope: string): string => `${getScopePrefix(scope)}${name}/v${version}`;
  return {
    read: async (scope) => parseJson(await storage.getItem(getKey(scope)), schema),
    write: (scope, value) => storage.setItem(getKey(scope), JSON.stringify(value)),
    remove: (scope) => storage.removeItem(getKey(scope)),
  };
}

async function listScopeKeys(scope: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getScopePrefix(scope)));
}

export async function removeStoredValues(scope: string): Promise<void> {
  for (const key of await listScopeKeys(scope)) await AsyncStorage.removeItem(key);
}

/** Returns the distinct names of the values in `scope`, of any version. */
export async function listStoredNames(scope: string): Promise<string[]> {
  const prefix = getScopePrefix(scope);
  const keys = await listScopeKeys(scope);
  return [...new Set(keys.map((key) => key.slice(prefix.length, key.lastIndexOf('/'))))];
}

/** Returns null for missing, truncated or mismatched JSON. */
export function parseJson<Value>(json: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
