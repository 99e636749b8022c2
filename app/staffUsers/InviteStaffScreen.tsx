import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { AvatarPicker } from '@/components/AvatarPicker';
import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import type { AvatarId } from '@/domain/accounts/avatars';
import { emailSchema } from '@/domain/accounts/email';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@/domain/moderation/userCommands';
import { useInviteStaffMutation } from '@/store/moderationApi';

const ROLE_SEGMENTS = [
  { value: 'creator', label: 'Creator' },
  { value: 'moderator', label: 'Moderator' },
] as const;

const ROLE_DESCRIPTIONS = {
  creator:
    'Shares posts, quizzes and challenges under this name. Can’t chat with children or be their friend.',
  moderator: 'Reviews what children share, and can mute, ban, invite and revoke.',
};

export function InviteStaffScreen(): ReactNode {
  const navigation = useNavigation();
  const [role, setRole] = useState<'creator' | 'moderator'>('creator');
  const [displayName, setDisplayName] = useState('');
  const [email, setEmail] = useState('');
  const [avatarId, setAvatarId] = useState<AvatarId>('owl');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const [inviteStaff, { data, error, isLoading }] = useInviteStaffMutation();
  const nameError = displayNameSchema.safeParse(displayName).error?.issues[0]?.message;
  const emailError = emailSchema.safeParse(email).success ? null : 'Type an address like name@example.com.';
  const isSent = data?.isSent === true;

  usePreventRemove(!isSent && displayName + email !== '', (event) => setExitAction(event.data.action));

  useEffect(() => {
    if (!isSent) return;
    showToast({ kind: 'success', title: 'Invitation sent', message: 'They can sign in right away.' });
    navigation.goBack();
  }, [isSent, navigation]);

  function submitInvitation(): void {
    setIsSubmitted(true);
    if (!nameError && !emailError) void inviteStaff({ role, displayName, email, avatarId });
  }

  const sendError = data?.isSent === false ? { code: 'emailUnavailable' } : error;
  const footer = (
    <>
      <ErrorNote error={sendError} />
      <Button label="Send invitation" icon="mail" isLoading={isLoading} onPress={submitInvitation} />
    </>
  );

  return (
    <ScrollScreen
      background="surface"
      header={<StackHeader title="Invite staff" background="surface" />}
      footer={footer}
    >
      <Card>
        <SegmentedControl segments={ROLE_SEGMENTS} selectedValue={role} onSelect={setRole} />
        <AppText variant="secondary" color="textSecondary">
          {ROLE_DESCRIPTIONS[role]}
        </AppText>
        <TextField
          label="Display name"
          autoCapitalize="words"
          value={displayName}
          error={isSubmitted ? nameError : null}
          characterLimit={MAX_DISPLAY_NAME_LENGTH}
          onChangeText={setDisplayName}
        />
        <TextField
          label="E-mail address"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={email}
          error={isSubmitted ? emailError : null}
          onChangeText={setEmail}
        />
      </Card>
      <Card>
        <AppText variant="secondaryStrong">Avatar</AppText>
        <AvatarPicker selectedId={avatarId} onSelect={setAvatarId} />
      </Card>
      <ConfirmSheet
        isVisible={exitAction !== null}
        title="Discard this invitation?"
        message="It hasn’t been sent yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => exitAction && navigation.dispatch(exitAction)}
        onCancel={() => setExitAction(null)}
      />
    </ScrollScreen>
  );
}
