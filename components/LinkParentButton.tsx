import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useInviteParentMutation } from '@/store/parentApi';

import { ParentEmailSheet } from './ParentEmailSheet';
import { AppText } from './ui/AppText';
import { Button } from './ui/Button';

const INVITATION_MESSAGES = {
  sending: 'We’re e-mailing your grown-up.',
  sent: 'We e-mailed your grown-up.',
  delayed: 'The e-mail hasn’t gone out yet. We’ll keep trying.',
  bounced: 'That e-mail address didn’t work. Try another one.',
};

function InviteParentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [inviteParent, { isLoading, error }] = useInviteParentMutation();

  const sendInvitation = async (email: string): Promise<void> => {
    if (!(await inviteParent({ email })).error) onClose();
  };

  return (
    <ParentEmailSheet
      title="Link a grown-up"
      message="If your parent or guardian says yes, they can see what you share, choose what you can do, and delete your account. Your sign-in codes go to them, and your recovery code stops working. If they don’t, nothing changes."
      submitLabel="Ask them"
      isLoading={isLoading}
      error={error}
      onSubmit={(email) => void sendInvitation(email)}
      onClose={onClose}
    />
  );
}

/** Lets a teenager with no parent invite one, and shows the state of an unanswered invitation. */
export function LinkParentButton(): ReactNode {
  const { parentInvitation, consentEmailState } = useAccount();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <View style={styles.container}>
      {parentInvitation && (
        <AppText role="status" variant="secondaryStrong" isCentered>
          {INVITATION_MESSAGES[consentEmailState ?? 'sending']}
        </AppText>
      )}
      <Button
        label={parentInvitation ? 'Ask again' : 'Link a grown-up'}
        icon="people"
        tone={parentInvitation ? 'neutral' : 'primary'}
        onPress={() => setIsInviting(true)}
      />
      {isInviting && <InviteParentSheet onClose={() => setIsInviting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
});
