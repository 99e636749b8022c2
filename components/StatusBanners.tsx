import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/constants/errorMessages';
import type { Draft } from '@/domain/drafts/schema';
import { useAppSelector } from '@/store';
import { selectDrafts, selectQueuedDrafts } from '@/store/draftsSlice';

import { OfflineBanner } from './OfflineBanner';
import { Banner } from './ui/Banner';
import { ProgressBar } from './ui/ProgressBar';
import { Touchable } from './ui/Touchable';

function QueueBanner(): ReactNode {
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const upload = useAppSelector(({ drafts }) => drafts.upload);
  const queuedCount = useAppSelector((state) => selectQueuedDrafts(state).length);
  if (queuedCount === 0) return <OfflineBanner />;

  const posts = queuedCount === 1 ? '1 post' : `${queuedCount} posts`;
  if (!isOnline) return <OfflineBanner message={`${posts} will send when you’re back online.`} />;
  if (!upload)
    return <Banner icon="time" tint="yellow" title={`${posts} waiting.`} message="We’ll keep trying." />;
  return (
    <Banner icon="cloud-upload" tint="blue" title={`Sending ${posts}…`}>
      <ProgressBar label="Sending" progress={upload.progress} color="info" trackColor="background" />
    </Banner>
  );
}

function isUnseenRefusal({ status }: Draft): boolean {
  return status.state === 'refused' && !status.isSeen;
}

function RefusalBanner(): ReactNode {
  const navigation = useNavigation();
  const draft = useAppSelector((state) => selectDrafts(state)?.find(isUnseenRefusal));
  if (draft?.status.state !== 'refused') return null;

  const { title } = getErrorMessage({ code: draft.status.reason });
  return (
    <Touchable
      label={`A post didn’t send. ${title}`}
      onPress={() => navigation.navigate('ModerationPending', { draftId: draft.id })}
    >
      <Banner icon="alert-circle" tint="pink" title="A post didn’t send." message="Tap to see why." />
    </Touchable>
  );
}

/** The connection and the publish queue. Renders nothing while both are fine. */
export function StatusBanners(): ReactNode {
  return (
    <>
      <QueueBanner />
      <RefusalBanner />
    </>
  );
}
