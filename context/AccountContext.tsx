import { createContext, useContext } from 'react';

import type { Account } from '@/domain/accounts/schema';

export const AccountContext = createContext<Account | null>(null);

/** Returns the live account. Only screens that need a sign-in may call it. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in account.');
  return account;
}
