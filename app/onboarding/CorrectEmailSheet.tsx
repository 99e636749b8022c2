import { type ReactNode, useState } from 'react';

import { EmailField, isEmailError } from '@/components/EmailField';
import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useResendConsentRequestMutation } from '@/store/accountsApi';

interface CorrectEmailSheetProps {
  onSent: (result: { isSent: boolean }) => void;
  onClose: () => void;
}

/** Starts empty: the earlier address is never shown again. */
export function CorrectEmailSheet({ onSent, onClose }: CorrectEmailSheetProps): ReactNode {
  const [resend, { isLoading, error }] = useResendConsentRequestMutation();
  const [email, setEmail] = useState('');

  const submitEmail = async (): Promise<void> => {
    const { data } = await resend({ correctedEmail: email });
    if (data) onSent(data);
  };

  return (
    <Sheet isVisible title="Fix the e-mail address" onClose={onClose}>
      <AppText color="textSecondary">
        We’ll ask this address instead. The earlier e-mail will stop working.
      </AppText>
      <EmailField
        label="Your grown-up’s e-mail"
        value={email}
        error={error}
        onChangeText={setEmail}
        onSubmit={() => void submitEmail()}
      />
      {!isEmailError(error) && <ErrorNote error={error} />}
      <Button label="Send" isLoading={isLoading} onPress={() => void submitEmail()} />
    </Sheet>
  );
}
