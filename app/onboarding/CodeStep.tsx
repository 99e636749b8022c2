import { type ReactNode, useState } from 'react';

import { ErrorNote, showErrorToast } from '@/components/errors';
import { StackHeader } from '@/components/ui/Header';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { type Login, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import { useRequestSignInCodeMutation, useSignInWithCodeMutation } from '@/store/accountsApi';

import { FormPage } from './FormPage';
import { SubmitButton } from './SubmitButton';

function getSubtitle(login: Login, isEmailed: boolean): string {
  if (!isEmailed) return 'Use the code from your grown-up, or your recovery code.';
  const delivery =
    login.kind === 'child'
      ? 'If we know that name, your grown-up has an e-mail with a code.'
      : 'If that address has an account, we e-mailed it a code.';
  return `${delivery} It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
}

export function CodeStep({ login, isEmailed }: { login: Login; isEmailed: boolean }): ReactNode {
  const [signIn, { isLoading, isSuccess, error }] = useSignInWithCodeMutation();
  const [requestCode, codeRequest] = useRequestSignInCodeMutation();
  const [code, setCode] = useState('');

  const submitCode = (): void => void signIn({ login, code });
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
      footer={<SubmitButton label="Sign in" isLoading={isLoading || isSuccess} onPress={submitCode} />}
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
