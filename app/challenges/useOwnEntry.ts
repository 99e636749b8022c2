import { useAccount } from '@/context/AccountContext';
import { isCountedEntry } from '@/domain/challenges/challenge';
import type { Post } from '@/domain/posts/schema';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchOwnEntries } from '@/services/challenges';

export interface OwnEntry {
  /** The user's latest entry, in any state. */
  post: Post | undefined;
  hasEntered: boolean;
  isLoading: boolean;
}

/** After a failed load the user may start drawing; the server still refuses a second entry. */
export function useOwnEntry(challengeId: string): OwnEntry {
  const { data, error } = useLiveQuery(watchOwnEntries, challengeId, useAccount().id);
  const [post] = [...(data ?? [])].sort((a, b) => b.createdAt - a.createdAt);
  return { post, hasEntered: post !== undefined && isCountedEntry(post), isLoading: !data && !error };
}
