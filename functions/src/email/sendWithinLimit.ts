import { consumeRateLimit, type RateLimit, refundRateLimit } from '../core/rateLimit';

import type { DeliveryState } from './sendEmail';

/**
 * Counts one e-mail by `subject` against `limit`, and calls `send`. The count is taken back when `send`
 * throws or reports `delayed`, so that an SMTP failure uses up no one's limit. `send` must
 * return a bounce, not throw it, for the bounce to count.
 */
export async function sendWithinLimit<Result extends DeliveryState | null>(
  limit: RateLimit,
  subject: string,
  now: number,
  send: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(limit, subject, now);
  const result = await send().catch(async (error: unknown) => {
    await refundRateLimit(limit, subject, now);
    throw error;
  });
  if (result === 'delayed') await refundRateLimit(limit, subject, now);
  return result;
}
