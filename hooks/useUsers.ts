import { useMemo } from 'react';

import type { User } from '@/domain/accounts/schema';
import { useListUsersQuery } from '@/store/usersApi';

import type { ListSource } from './listSource';

/** The profiles of `userIds`, by name. When the ids change, known profiles stay while new ones load. */
export function useUsers(userIds: string[]): ListSource<User> {
  const { data: users, error, refetch } = useListUsersQuery(userIds);
  const data = useMemo(() => users?.filter(({ id }) => userIds.includes(id)), [users, userIds]);
  return { data, error, refetch };
}
