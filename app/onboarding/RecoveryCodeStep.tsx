import type { ReactNode } from 'react';

import { CodeDisplay } from '@/components/CodeDisplay';
import { ErrorNote } from '@/components/errors';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Header';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { useSignInWithTokenMutation } from '@/store/accountsApi';

import { FormPage } from './FormPage';
import { SubmitButton } from './SubmitButton';

interface RecoveryCodeStepProps {
  username: string;
  code: string;
  token: string;
}

export function RecoveryCodeStep({ username, code, token }: RecoveryCodeStepProps): ReactNode {
  const [signIn, { isLoading, isSuccess, error }] = useSignInWithTokenMutation();
  return (
    <FormPage
      header={<StackHeader title="Step 3 of 3" background="primary" backIcon={null} />}
      illustration={<PictureCircle pictureId="key" tint="yellow" size={96} />}
      title="Write this down"
      subtitle="You need your name and this recovery code to sign in again. We show it only once."
      footer={
        <SubmitButton
          label="I wrote it down"
          isLoading={isLoading || isSuccess}
          onPress={() => void signIn({ token, isParent: false })}
        />
      }
    >
      <CodeDisplay caption={username} code={code} />
      <Banner icon="lock-closed" tint="green" title="Keep it secret," message="even from your friends." />
      <ErrorNote error={error} />
    </FormPage>
  );
}
