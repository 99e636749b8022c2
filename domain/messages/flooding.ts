/** How many messages one author may send to one Group within a sliding window. */
export const FLOOD_LIMIT = { maxCount: 10, windowMs: 30_000 };

/** Returns how long after `now` the author must wait, or 0. `sendTimes` are in ascending order. */
export function getFloodPauseMs(sendTimes: number[], now: number): number {
  const windowStart = sendTimes.at(-FLOOD_LIMIT.maxCount);
  return windowStart === undefined ? 0 : Math.max(0, windowStart + FLOOD_LIMIT.windowMs - now);
}
