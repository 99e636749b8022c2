import type { Account } from '@/domain/accounts/schema';

/** `now` is epoch milliseconds. Handlers never read the clock, so tests can choose the time. */
export interface AnonymousContext {
  now: number;
  ipAddress: string;
}

export interface CommandContext {
  now: number;
  /** The caller's live account, already checked against the command's audience. */
  account: Account;
}
