import { type ReactNode, useState } from 'react';

import { ErrorNote, showErrorToast } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import { getErrorCode } from '@/domain/errors';
import { toAlphanumericKey } from '@/domain/typedInput';
import { useRequestConfirmationCodeMutation } from '@/store/privacyApi';

import { useRecordActivity } from '../IdleTimeout';

interface ConfirmationFormProps {
  /** Explains the action, before the code is requested. */
  children: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading: boolean;
  error: unknown;
  onConfirm: (code: string) => void;
}

/** Content for a Sheet: e-mails the parent a fresh code, and then asks for it. */
export function ConfirmationForm({
  children,
  confirmLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
}: ConfirmationFormProps): ReactNode {
  const [requestCode, codeRequest] = useRequestConfirmationCodeMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [code, setCode] = useState('');
  const recordActivity = useRecordActivity();
  const isCodeInvalid = getErrorCode(error) === 'codeInvalid';

  function changeCode(text: string): void {
    recordActivity();
    setCode(text);
  }

  async function sendCode(): Promise<void> {
    setIsCodeSent(!(await requestCode(null)).error);
  }

  function resendCode(): Promise<void> {
    return requestCode(null)
      .unwrap()
      .then(() => showToast({ kind: 'success', title: 'We sent a new code' }), showErrorToast);
  }

  if (!isCodeSent) {
    return (
      <>
        {children}
        <AppText variant="secondary" color="textSecondary">
          To be sure it’s you, we’ll e-mail you a code first.
        </AppText>
        <ErrorNote error={codeRequest.error} />
        <Button
          label="E-mail me a code"
          icon="mail"
          isLoading={codeRequest.isLoading}
          onPress={() => void sendCode()}
        />
      </>
    );
  }

  return (
    <>
      <AppText color="textSecondary">
        We e-mailed you a code. It works once, for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <TextField
        label="Code from the e-mail"
        icon="key"
        placeholder="1234 5678"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        error={isCodeInvalid ? 'That code didn’t work. Check it, or send a new one.' : null}
        onChangeText={changeCode}
      />
      {!isCodeInvalid && <ErrorNote error={error} />}
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'danger' : 'primary'}
        disabled={toAlphanumericKey(code).length !== SIGN_IN_CODE_LENGTH}
        isLoading={isLoading}
        onPress={() => onConfirm(code)}
      />
      <TextButton
        label="Send a new code"
        disabled={codeRequest.isLoading}
        onPress={() => void resendCode()}
      />
    </>
  );
}
