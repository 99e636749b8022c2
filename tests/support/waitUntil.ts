import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 40;
const TIMEOUT_MS = 30_000;

type Falsy = false | null | undefined;

/** Calls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Promise<Value | Falsy>,
  description = 'the condition',
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}.`);
}
