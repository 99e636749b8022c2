import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Composer } from '@/components/Composer';
import { FeatureNotice } from '@/components/FeatureNotice';
import { MentionSuggestions } from '@/components/MentionSuggestions';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import { MAX_COMMENT_LENGTH } from '@/domain/comments/schema';
import type { Post } from '@/domain/posts/schema';
import { screenText } from '@/domain/screening/screenText';
import { useSafetyReminder } from '@/hooks/useSafetyReminder';
import { useTextScreening } from '@/hooks/useTextScreening';

import { CommentPresets } from './CommentPresets';
import { useCommentDraft } from './useCommentDraft';
import { useSendComment } from './useSendComment';

interface CommentComposerProps {
  post: Post;
  /** Called when a comment is on its way. */
  onSend: () => void;
}

function CommentForm({ post, onSend }: CommentComposerProps): ReactNode {
  const navigation = useNavigation();
  const { text, hasStorageFailed, changeText, sendDraft } = useCommentDraft(post.id);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const sendComment = useSendComment(post);
  const acceptScreeningResult = useTextScreening();
  const { runAfterReminder, reminderSheet } = useSafetyReminder('comment');
  usePreventRemove(hasStorageFailed && text.trim() !== '', ({ data }) => setExitAction(data.action));

  const sendPreset = (presetText: string): void => {
    onSend();
    void sendComment(presetText);
  };

  const sendTypedText = (): void => {
    if (!acceptScreeningResult(screenText(text))) return;
    onSend();
    void sendDraft(sendComment);
  };

  return (
    <>
      {text === '' && (
        <CommentPresets onSelect={(presetText) => runAfterReminder(() => sendPreset(presetText))} />
      )}
      <MentionSuggestions text={text} onChangeText={changeText} />
      <Composer
        label="Add kind words"
        value={text}
        characterLimit={MAX_COMMENT_LENGTH}
        onChangeText={changeText}
        onSend={() => runAfterReminder(sendTypedText)}
      />
      {reminderSheet}
      <ConfirmSheet
        isVisible={exitAction !== null}
        title="Leave without sending?"
        message="This device is full, so we can’t keep your comment."
        confirmLabel="Leave"
        cancelLabel="Keep writing"
        isDestructive
        onConfirm={() => exitAction && navigation.dispatch(exitAction)}
        onCancel={() => setExitAction(null)}
      />
    </>
  );
}

/** The comment field and its presets, or the reason why the viewer cannot comment. */
export function CommentComposer(props: CommentComposerProps): ReactNode {
  const account = useAccount();
  if (getFeatureDenial(account, 'posting') !== null) return <FeatureNotice feature="posting" />;
  if (account.role === 'creator' && !props.post.author?.isCreator) {
    return (
      <Banner
        icon="shield-checkmark"
        tint="blue"
        title="Creators can’t comment on kids’ posts."
        message="A like says a lot!"
      />
    );
  }
  return <CommentForm {...props} />;
}
