import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ErrorState } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { MascotNote } from '@/components/ui/MascotNote';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS } from '@/constants/theme';
import { getErrorCode } from '@/domain/errors';
import { useGetVideoQuery } from '@/store/videosApi';

import { VideoPlayer } from './VideoPlayer';

export function VideoScreen({ route }: ScreenProps<'Video'>): ReactNode {
  const navigation = useNavigation();
  const { data, error, refetch } = useGetVideoQuery(route.params.videoId, {
    refetchOnMountOrArgChange: true,
  });
  const [retryCount, setRetryCount] = useState(0);
  const video = getErrorCode(error) === 'notFound' ? undefined : data;

  const retryPlayback = (): void => {
    // The video may have been withdrawn, which only its document can tell.
    void refetch();
    setRetryCount(retryCount + 1);
  };

  return (
    <ScrollScreen
      background="warm"
      header={<StackHeader title={video?.title ?? 'Video'} background="warm" />}
      footer={
        video && (
          <Button
            label="Draw it yourself"
            pictureId="paintbrush"
            tone="secondary"
            onPress={() => navigation.navigate('Canvas')}
          />
        )
      }
    >
      {video && (
        <>
          <VideoPlayer key={retryCount} video={video} onRetry={retryPlayback} />
          <MascotNote
            pose="paint"
            tint="peach"
            title="Ollo’s tip"
            message="Pause after each step and draw along!"
          />
        </>
      )}
      {!video && error && <ErrorState error={error} onRetry={refetch} />}
      {!video && !error && (
        <Skeleton>
          <SkeletonBlock aspectRatio={0.8} borderRadius={RADIUS.card} />
        </Skeleton>
      )}
    </ScrollScreen>
  );
}
