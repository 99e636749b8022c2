import { type ReactNode, useState } from 'react';

import { EmailField, isEmailError } from '@/components/EmailField';
import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useInviteParentMutation } from '@/store/parentApi';

export function InviteParentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [inviteParent, { isLoading, error }] = useInviteParentMutation();
  const [email, setEmail] = useState('');

  const sendInvitation = async (): Promise<void> => {
    if (!(await inviteParent({ email })).error) onClose();
  };

  return (
    <Sheet isVisible title="Link a grown-up" onClose={onClose}>
      <AppText color="textSecondary">
        If they say yes, they can see what you share, choose what you can do, and delete your account. Your
        sign-in codes go to them, and your recovery code stops working. If they don’t, nothing changes.
      </AppText>
      <EmailField
        label="Your parent’s or guardian’s e-mail"
        value={email}
        error={error}
        onChangeText={setEmail}
        onSubmit={() => void sendInvitation()}
      />
      {!isEmailError(error) && <ErrorNote error={error} />}
      <Button label="Ask them" isLoading={isLoading} onPress={() => void sendInvitation()} />
    </Sheet>
  );
}
