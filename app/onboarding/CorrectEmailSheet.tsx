import type { ReactNode } from 'react';

import { ParentEmailSheet } from '@/components/ParentEmailSheet';
import { useResendConsentRequestMutation } from '@/store/accountsApi';

interface CorrectEmailSheetProps {
  onSubmitted: (result: { isSent: boolean }) => void;
  onClose: () => void;
}

export function CorrectEmailSheet({ onSubmitted, onClose }: CorrectEmailSheetProps): ReactNode {
  const [resend, { isLoading, error }] = useResendConsentRequestMutation();

  const submitEmail = async (correctedEmail: string): Promise<void> => {
    const { data } = await resend({ correctedEmail });
    if (data) onSubmitted(data);
  };

  return (
    <ParentEmailSheet
      title="Fix the e-mail address"
      message="We’ll ask this address instead. The earlier e-mail will stop working."
      submitLabel="Send"
      isLoading={isLoading}
      error={error}
      onSubmit={(email) => void submitEmail(email)}
      onClose={onClose}
    />
  );
}
