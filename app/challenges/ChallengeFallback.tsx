import type { ReactNode } from 'react';

import { ErrorState } from '@/components/errors';
import { PostTilesSkeleton } from '@/components/posts/PostTile';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';
import type { LiveQueryResult } from '@/hooks/useLiveQuery';

/** The screen of a challenge that is loading, failed to load, or does not exist. */
export function ChallengeFallback({ data, error, refetch }: LiveQueryResult<unknown>): ReactNode {
  const failure = data === null ? { code: 'notFound' } : error;
  return (
    <ScrollScreen header={<StackHeader title="Challenge" />}>
      {failure ? (
        <ErrorState error={failure} onRetry={refetch} />
      ) : (
        <>
          <SkeletonBlock height={230} borderRadius={RADIUS.sheet} />
          <PostTilesSkeleton />
        </>
      )}
    </ScrollScreen>
  );
}
