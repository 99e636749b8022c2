import { type ReactNode, useState } from 'react';

import { ErrorState, showErrorToast } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StackHeader } from '@/components/ui/Header';
import { MascotNote } from '@/components/ui/MascotNote';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import type { ChildSummary } from '@/domain/parents/commands';
import { useListChildrenQuery, useWithdrawSelfieConsentMutation } from '@/store/parentApi';

import { SelfieFormSteps } from './SelfieFormSteps';

function SubmittedForm({ child: { id, username, hasSelfieConsent } }: { child: ChildSummary }): ReactNode {
  const [withdrawConsent, { isLoading }] = useWithdrawSelfieConsentMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmWithdrawal = async (): Promise<void> => {
    const { error } = await withdrawConsent({ childId: id });
    setIsConfirming(false);
    if (error) showErrorToast(error);
  };

  return (
    <>
      {hasSelfieConsent ? (
        <MessageState
          pose="cheer"
          title="Selfie sharing is allowed"
          message={`${username} can share disguised selfies while Filters and Posting are on. A moderator sees each one first.`}
        />
      ) : (
        <MessageState
          pose="think"
          title="We’re checking your form"
          message="We’ll e-mail you when a moderator has seen it, and erase the photo."
        />
      )}
      <Button label="Withdraw permission" tone="caution" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Withdraw permission?"
        message={`We’ll erase any selfies that ${username} has shared. To allow them again, you’ll need to send a new form.`}
        confirmLabel="Withdraw"
        isDestructive
        isLoading={isLoading}
        onConfirm={() => void confirmWithdrawal()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function SelfieConsent({ child }: { child: ChildSummary }): ReactNode {
  if (child.hasSelfieConsent || child.selfieForm?.state === 'pending') return <SubmittedForm child={child} />;
  return (
    <>
      {child.selfieForm?.state === 'rejected' ? (
        <MascotNote
          pose="oops"
          tint="pink"
          title="We couldn’t accept your form"
          message="The photo must clearly show the username, and your name, signature and the date."
        />
      ) : (
        <MascotNote
          pose="think"
          message={`A photo is personal, even in disguise. ${child.username}’s selfies stay on their device until you sign a form.`}
        />
      )}
      <SelfieFormSteps childId={child.id} />
    </>
  );
}

export function SelfieConsentScreen({ route }: ScreenProps<'SelfieConsent'>): ReactNode {
  const { data: children, error, refetch } = useListChildrenQuery(null, { refetchOnMountOrArgChange: true });
  const child = children?.find(({ id }) => id === route.params.childId);
  return (
    <ScrollScreen background="surface" header={<StackHeader title="Selfie sharing" background="surface" />}>
      {child && <SelfieConsent child={child} />}
      {!child && (error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={3} />)}
    </ScrollScreen>
  );
}
