import { type ReactNode, useState } from 'react';

import { EmailField, isEmailError } from './EmailField';
import { ErrorNote } from './errors';
import { AppText } from './ui/AppText';
import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';

interface ParentEmailSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  isLoading: boolean;
  error: unknown;
  onSubmit: (email: string) => void;
  onClose: () => void;
}

/** Asks a child for a parent's address. It starts empty: an earlier address is never shown again. */
export function ParentEmailSheet({
  title,
  message,
  submitLabel,
  isLoading,
  error,
  onSubmit,
  onClose,
}: ParentEmailSheetProps): ReactNode {
  const [email, setEmail] = useState('');
  const submitEmail = (): void => {
    if (!isLoading) onSubmit(email);
  };

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <EmailField
        label="Your grown-up’s e-mail"
        value={email}
        error={error}
        onChangeText={setEmail}
        onSubmit={submitEmail}
      />
      {!isEmailError(error) && <ErrorNote error={error} />}
      <Button label={submitLabel} isLoading={isLoading} onPress={submitEmail} />
    </Sheet>
  );
}
