import { createHmac } from 'node:crypto';

import { getConfig } from './config';

/** A keyed hash: a copy of the database is not enough to guess a short code, an address or an IP. */
export function hashSecret(purpose: string, value: string): string {
  return createHmac('sha256', getConfig().HASH_SECRET).update(`${purpose}:${value}`).digest('hex');
}
