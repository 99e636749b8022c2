import { useAccount } from '@/context/AccountContext';
import type { User } from '@/domain/accounts/schema';

import type { ListSource } from './listSource';
import { useUsers } from './useUsers';

/** The signed-in user's accepted friends, by name. */
export function useFriends(): ListSource<User> {
  return useUsers(useAccount().friendIds);
}
