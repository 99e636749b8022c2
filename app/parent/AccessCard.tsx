import { type ReactNode, useState } from 'react';

import { CodeDisplay } from '@/components/CodeDisplay';
import { showErrorToast } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import type { ChildSummary } from '@/domain/parents/commands';
import { useCreateChildSignInCodeMutation, useSignOutChildEverywhereMutation } from '@/store/parentApi';

export function AccessCard({ child: { id: childId, username } }: { child: ChildSummary }): ReactNode {
  const [createCode, { data: signInCode, isLoading: isCreatingCode, reset: hideCode }] =
    useCreateChildSignInCodeMutation();
  const [signOutEverywhere, { isLoading }] = useSignOutChildEverywhereMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  // A second request would void the code that the first one shows.
  const showCode = (): void => {
    if (!isCreatingCode) void createCode({ childId }).unwrap().catch(showErrorToast);
  };
  const confirmSignOut = async (): Promise<void> => {
    const { error } = await signOutEverywhere({ childId });
    setIsConfirming(false);
    if (error) showErrorToast(error);
    else showToast({ kind: 'success', title: `${username} is signed out everywhere` });
  };

  return (
    <>
      <Card>
        <SettingsRow
          icon="key"
          tint="yellow"
          title="Sign-in code"
          subtitle={isCreatingCode ? 'Making a code…' : 'For your child’s other devices'}
          onPress={showCode}
        />
        <SettingsRow
          icon="phone-portrait"
          tint="blue"
          title="Sign out everywhere"
          subtitle="For a lost or shared device"
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {signInCode && (
        <Sheet isVisible title="Sign-in code" onClose={hideCode}>
          <CodeDisplay caption={username} code={signInCode.code} />
          <AppText color="textSecondary">
            On the other device, choose “I have an account”, then “I already have a code”. It works once, for{' '}
            {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
          </AppText>
        </Sheet>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out everywhere?"
        message={`${username} will need a code from you to get back in, on every device. Their drafts are kept.`}
        confirmLabel="Sign them out"
        isLoading={isLoading}
        onConfirm={() => void confirmSignOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
