import { type ReactNode, useState } from 'react';

import { ErrorNote, showErrorToast } from '@/components/errors';
import { StackHeader } from '@/components/ui/Header';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { type Login, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import { useRequestSignInCodeMutation } from '@/store/accountsApi';

import { FormPage } from './FormPage';
import { SubmitButton } from './SubmitButton';
import { useCodeSignIn } from './useCodeSignIn';

function getSubtitle(login: Login, isEmailed: boolean): string {
  if (!isEmailed) return 'Use the code from your grown-up, or your recovery code.';
  const delivery =
    login.kind === 'child'
      ? 'If we know that name, a code is on its way to your grown-up.'
      : 'If that address has an account, a code is on its way.';
  return `${delivery} It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
}

export function CodeStep({ login, isEmailed }: { login: Login; isEmailed: boolean }): ReactNode {
  const { signIn, isLoading, error } = useCodeSignIn(login);
  const [requestCode, codeRequest] = useRequestSignInCodeMutation();
  const [code, setCode] = useState('');
  const [isCodeMissing, setIsCodeMissing] = useState(false);

  const submitCode = (): void => {
    const isMissing = code.trim() === '';
    setIsCodeMissing(isMissing);
    if (!isMissing) void signIn(code);
  };
  const resendCode = (): void =>
    void requestCode({ login })
      .unwrap()
      .then(() => showToast({ kind: 'success', title: 'A new code is on its way' }), showErrorToast);

  return (
    <FormPage
      header={<StackHeader title="Sign in" background="primary" />}
      illustration={<PictureCircle pictureId="key" tint="yellow" size={96} />}
      title="Type the code"
      subtitle={getSubtitle(login, isEmailed)}
      footer={<SubmitButton label="Sign in" isLoading={isLoading} onPress={submitCode} />}
    >
      <TextField
        label="Code"
        icon="key-outline"
        // A recovery code has letters.
        inputMode={isEmailed ? 'numeric' : 'text'}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        value={code}
        error={isCodeMissing ? 'Type the code first.' : null}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
      <ErrorNote error={error} />
      {isEmailed && (
        <TextButton
          label="Send a new code"
          icon="refresh"
          disabled={codeRequest.isLoading}
          onPress={resendCode}
        />
      )}
    </FormPage>
  );
}
