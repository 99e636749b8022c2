import type { DecodedIdToken } from 'firebase-admin/auth';

import { type Feature, getFeatureDenial } from '@/domain/accounts/permissions';
import type { Account, Role } from '@/domain/accounts/schema';
import { CommandError } from '@/domain/errors';

import { renewParentSession } from '../parents/parentSessions';

import { accounts } from './collections';

export interface AllowedCallers {
  roles: Role[];
  statuses: Account['status'][];
}

/** Decides from the live account, because an ID token outlives a ban or a role change by an hour. */
export async function authorizeCaller(
  token: DecodedIdToken | undefined,
  { roles, statuses }: AllowedCallers,
  now = Date.now(),
): Promise<Account> {
  const account = token && (await accounts.find(token.uid));
  if (!account || account.sessionVersion !== token.sessionVersion) {
    throw new CommandError('sessionEnded', 'The request has no token of a current session.');
  }
  if (account.status === 'banned') throw new CommandError('banned');
  if (!roles.includes(account.role) || !statuses.includes(account.status)) {
    throw new CommandError('forbidden', `Role ${account.role} with status ${account.status} is not allowed.`);
  }
  if (account.role === 'parent') await renewParentSession(token, now);
  return account;
}

export function assertFeatureAllowed(account: Account, feature: Feature, now = Date.now()): void {
  const denial = getFeatureDenial(account, feature, now);
  if (denial) throw new CommandError(denial, `Account ${account.id} may not use ${feature}.`);
}
