import type { ReactNode } from 'react';

import { ContentStatePill } from '@/components/catalogue/ContentStatePill';
import { ErrorState, showErrorToast } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchVideo } from '@/services/staffContent';
import { useGetVideoPreviewTokenQuery, useSetVideoApprovalMutation } from '@/store/staffContentApi';

import { VideoPlayer } from './VideoPlayer';

const WITHDRAW_BUTTON = { label: 'Withdraw', icon: 'eye-off', tone: 'caution' } as const;
const APPROVE_BUTTON = { label: 'Approve', icon: 'checkmark', tone: 'success' } as const;

/** A moderator watches a video in any state, and approves or withdraws it. */
export function VideoReviewScreen({ route }: ScreenProps<'VideoReview'>): ReactNode {
  const { videoId } = route.params;
  const { data: video, error: videoError, refetch: refetchVideo } = useLiveQuery(watchVideo, videoId);
  const {
    data: previewToken,
    error: tokenError,
    refetch: refetchToken,
  } = useGetVideoPreviewTokenQuery({ videoId });
  const [setVideoApproval, { isLoading }] = useSetVideoApprovalMutation();
  const header = <StackHeader title={video?.title ?? 'Video'} background="surface" />;

  if (!video || !previewToken) {
    const error = tokenError ?? videoError;
    const retryLoad = (): void => {
      refetchVideo();
      void refetchToken();
    };
    return (
      <ScrollScreen background="surface" header={header}>
        {error ? (
          <ErrorState error={error} onRetry={retryLoad} />
        ) : (
          <Skeleton>
            <SkeletonBlock aspectRatio={0.8} borderRadius={RADIUS.card} />
          </Skeleton>
        )}
      </ScrollScreen>
    );
  }

  const { approved } = video;
  const footer = (
    <Button
      {...(approved ? WITHDRAW_BUTTON : APPROVE_BUTTON)}
      isLoading={isLoading}
      onPress={() => void setVideoApproval({ videoId, approved: !approved }).unwrap().catch(showErrorToast)}
    />
  );
  return (
    <ScrollScreen background="surface" header={header} footer={footer}>
      <VideoPlayer
        key={previewToken}
        video={video}
        previewToken={previewToken}
        onRetry={() => void refetchToken()}
      />
      <Card>
        <ContentStatePill state={approved ? 'published' : 'withdrawn'} />
        <AppText variant="secondary" color="textSecondary">
          {approved
            ? 'Children can watch this video in Discover.'
            : 'Only moderators can watch this video. Watch it to the end before you approve it.'}
        </AppText>
      </Card>
    </ScrollScreen>
  );
}
