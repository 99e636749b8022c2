import { useAccount } from '@/context/AccountContext';
import type { Group } from '@/domain/groups/schema';
import { watchMyGroups } from '@/services/groups';

import type { ListSource } from './listSource';
import { useLiveQuery } from './useLiveQuery';

/** The user's Groups, live. Their own may be `pending` or `rejected`; all others are `active`. */
export function useMyGroups(): ListSource<Group> {
  return useLiveQuery(watchMyGroups, useAccount().id);
}
