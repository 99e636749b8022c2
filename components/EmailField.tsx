import type { ReactNode } from 'react';

import { getErrorMessage } from '@/constants/errorMessages';
import { getErrorCode } from '@/domain/errors';

import { TextField } from './ui/TextField';

interface EmailFieldProps {
  label: string;
  value: string;
  /** The request's error; only one about the address is shown here. */
  error: unknown;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function isEmailError(error: unknown): boolean {
  return getErrorCode(error) === 'emailInvalid';
}

export function EmailField({ error, onSubmit, ...fieldProps }: EmailFieldProps): ReactNode {
  const { title, message } = getErrorMessage(error);
  return (
    <TextField
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      returnKeyType="send"
      onSubmitEditing={onSubmit}
      error={isEmailError(error) ? `${title}. ${message}` : null}
      {...fieldProps}
    />
  );
}
