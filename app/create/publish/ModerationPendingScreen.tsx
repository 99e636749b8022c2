import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { MessageState, type MessageStateProps } from '@/components/ui/MessageState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/Screen';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import type { Draft } from '@/domain/drafts/schema';
import { useFeedback } from '@/hooks/useFeedback';
import { type RootState, useAppSelector } from '@/store';

import { DraftLoader } from '../DraftLoader';

import { RefusalNotice } from './RefusalNotice';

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
  return drafts.upload || draft.status.state === 'editing' ? 'sending' : 'retrying';
}

function Celebration(): ReactNode {
  const playCelebration = useFeedback('celebrate');
  useEffect(() => playCelebration(), [playCelebration]);
  return <Confetti />;
}

function PendingNotice({ draft: openedDraft }: { draft: Draft }): ReactNode {
  const navigation = useNavigation();
  const draft = useAppSelector(({ drafts }) => drafts.byId[openedDraft.id]);
  const upload = useAppSelector(({ drafts }) => drafts.upload);
  const noticeName = useAppSelector((state) => getNoticeName(state, openedDraft));
  if (draft?.status.state === 'refused') return <RefusalNotice draft={draft} reason={draft.status.reason} />;

  const notice = NOTICES[noticeName];
  const progress = upload?.draftId === openedDraft.id ? upload.progress : 0;
  return (
    <>
      <ScrollScreen background="warm" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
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
