import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { MessageState, type MessageStateProps } from '@/components/ui/MessageState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/Screen';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { showToast } from '@/components/ui/Toast';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { type Draft, isDraftCancelable } from '@/domain/drafts/schema';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';
import { type RootState, useAppDispatch, useAppSelector } from '@/store';
import { cancelQueuedDraft } from '@/store/draftThunks';

import { DraftLoader } from '../DraftLoader';

import { RefusalNotice } from './RefusalNotice';
import { useReplaceFlow } from './useReplaceFlow';

const BEING_CHECKED: StatusPillProps = { label: 'Being checked', icon: 'time', tint: 'yellow' };
const WAITING_TO_SEND: StatusPillProps = { label: 'Waiting to send', icon: 'cloud-upload', tint: 'blue' };

const NOTICES = {
  sending: { pose: 'paint', title: 'Sending your post…', message: 'You don’t have to wait here.' },
  offline: {
    pose: 'paint',
    title: 'Saved for later',
    message: 'You’re offline. We’ll send your post as soon as you’re back online.',
    pill: WAITING_TO_SEND,
  },
  retrying: {
    pose: 'think',
    title: 'This is taking a while',
    message: 'Your post is safe, and we’ll keep trying to send it.',
    pill: WAITING_TO_SEND,
  },
  storageFailed: {
    pose: 'oops',
    title: 'This device may be full',
    message: 'Your post is safe. Ask a grown-up to make some room, and we’ll send it.',
    pill: WAITING_TO_SEND,
  },
  pictureSent: {
    pose: 'cheer',
    title: 'Nice work! It’s on its way',
    message: 'A real person checks every picture first. We’ll tell you when others can see it.',
    pill: BEING_CHECKED,
  },
  textSent: {
    pose: 'cheer',
    title: 'Nice work! It’s on its way',
    message: 'We check every post first. Words usually take just a moment.',
    pill: BEING_CHECKED,
  },
  published: {
    pose: 'cheer',
    title: 'Your post is up!',
    message: 'Thanks for keeping Doodlecove kind.',
    pill: { label: 'Shared', icon: 'checkmark-circle', tint: 'green' },
  },
} satisfies Record<string, MessageStateProps & { pill?: StatusPillProps }>;

function getNoticeName({ drafts, session }: RootState, { id, kind }: Draft): keyof typeof NOTICES {
  const draft = drafts.byId[id];
  // The kept copy is dropped once its post is published.
  if (!draft) return 'published';
  if (draft.status.state === 'sent') return kind === 'text' ? 'textSent' : 'pictureSent';
  if (!session.isOnline) return 'offline';
  const failureCode = drafts.failureCodes[draft.postId];
  if (failureCode === undefined) return 'sending';
  return failureCode === 'storageFailed' ? 'storageFailed' : 'retrying';
}

function Celebration(): ReactNode {
  const playCelebration = useFeedback('celebrate');
  useEffect(() => playCelebration(), [playCelebration]);
  return <Confetti />;
}

function CancelButton({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const replaceFlow = useReplaceFlow();

  const cancelPost = async (): Promise<void> => {
    if (!(await dispatch(cancelQueuedDraft(draft)))) {
      return showToast({
        kind: 'info',
        title: 'It’s already on its way',
        message: 'You can delete it from your posts.',
      });
    }
    replaceFlow({ name: 'Create' });
    showToast({ kind: 'success', title: 'We won’t send it', message: 'It’s back in your drafts.' });
  };
  return (
    <Button label="Don’t send it" tone="neutral" onPress={() => void cancelPost().catch(showErrorToast)} />
  );
}

function PendingNotice({ draft: openedDraft }: { draft: Draft }): ReactNode {
  const navigation = useNavigation();
  const draft = useAppSelector(({ drafts }) => drafts.byId[openedDraft.id]);
  const upload = useAppSelector(({ drafts }) => drafts.upload);
  const noticeName = useAppSelector((state) => getNoticeName(state, openedDraft));
  useAnnouncement(draft?.status.state === 'refused' ? null : NOTICES[noticeName].title);
  if (draft?.status.state === 'refused') return <RefusalNotice draft={draft} reason={draft.status.reason} />;

  const notice = NOTICES[noticeName];
  const progress = upload?.draftId === openedDraft.id ? upload.progress : 0;
  const footer = (
    <>
      {draft && isDraftCancelable(draft) && <CancelButton draft={draft} />}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <>
      <ScrollScreen background="warm" footer={footer}>
        <MessageState pose={notice.pose} title={notice.title} message={notice.message}>
          <View style={styles.status}>
            {'pill' in notice ? (
              <StatusPill {...notice.pill} isCentered />
            ) : (
              <ProgressBar label="Sending" progress={progress} />
            )}
          </View>
        </MessageState>
      </ScrollScreen>
      {notice.pose === 'cheer' && <Celebration />}
    </>
  );
}

/** Follows a draft from the queue to the moderators, or back with the reason. */
export function ModerationPendingScreen({ route }: ScreenProps<'ModerationPending'>): ReactNode {
  return (
    <DraftLoader draftId={route.params.draftId}>{(draft) => <PendingNotice draft={draft} />}</DraftLoader>
  );
}

const styles = StyleSheet.create({
  status: { width: 240, minHeight: SPACING.xxl, justifyContent: 'center', marginTop: SPACING.sm },
});
