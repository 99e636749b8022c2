import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildVideoEntry } from '@/components/catalogue/entries';
import { CardShelf } from '@/components/catalogue/Shelf';
import { ErrorState } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { MascotNote } from '@/components/ui/MascotNote';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { getErrorCode } from '@/domain/errors';
import { useGetVideoQuery, useListVideosQuery } from '@/store/videosApi';

import { VideoPlayer } from './VideoPlayer';

function OtherVideos({ videoId }: { videoId: string }): ReactNode {
  const { functionsUrl } = useServices();
  const { data: videos = [] } = useListVideosQuery();
  const entries = videos
    .filter(({ id }) => id !== videoId)
    .map((video) => buildVideoEntry(video, functionsUrl));
  return (
    <View style={styles.shelf}>
      <CardShelf title="More to draw" entries={entries} />
    </View>
  );
}

export function VideoScreen({ route }: ScreenProps<'Video'>): ReactNode {
  const navigation = useNavigation();
  const { currentData, error, refetch } = useGetVideoQuery(route.params.videoId, {
    refetchOnMountOrArgChange: true,
  });
  const [retryCount, setRetryCount] = useState(0);
  const video = getErrorCode(error) === 'notFound' ? undefined : currentData;

  const retryPlayback = (): void => {
    // The video may have been withdrawn, which only its document can tell.
    void refetch();
    setRetryCount(retryCount + 1);
  };

  return (
    <ScrollScreen
      key={route.params.videoId}
      isFullWidth
      background="warm"
      header={<StackHeader title="Video" background="warm" />}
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
          <AppText role="heading" variant="heading">
            {video.title}
          </AppText>
          <MascotNote
            pose="paint"
            tint="peach"
            title="Ollo’s tip"
            message="Pause after each step and draw along!"
          />
          <OtherVideos videoId={video.id} />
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

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -SPACING.gutter },
});
