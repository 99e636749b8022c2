import { type ReactNode, useState } from 'react';

import { ErrorNote } from '@/components/errors';
import { BlockForm } from '@/components/people/BlockForm';
import { ReportForm } from '@/components/reports/ReportForm';
import { Button } from '@/components/ui/Button';
import { MascotNote } from '@/components/ui/MascotNote';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/context/AccountContext';
import type { User } from '@/domain/accounts/schema';
import { useRemoveFriendMutation } from '@/store/friendsApi';

const STEP_TITLES = { unfriend: 'Stop being friends?', report: 'Tell a moderator', block: 'Block them?' };

interface UserOptionsProps {
  user: User;
  onClose: () => void;
}

function UnfriendForm({ user, onClose }: UserOptionsProps): ReactNode {
  const [removeFriend, { error, isLoading }] = useRemoveFriendMutation();

  const submitRemoval = async (): Promise<void> => {
    const result = await removeFriend({ userId: user.id });
    if (!result.error) onClose();
  };

  return (
    <>
      <MascotNote
        pose="think"
        tint="warm"
        message={`We won’t tell ${user.username}. You can ask to be friends again later.`}
      />
      <ErrorNote error={error} />
      <Button label="Unfriend" tone="danger" isLoading={isLoading} onPress={() => void submitRemoval()} />
      <Button label="Stay friends" tone="neutral" onPress={onClose} />
    </>
  );
}

export function UserOptionsSheet({ user, onClose }: UserOptionsProps): ReactNode {
  const isFriend = useAccount().friendIds.includes(user.id);
  const [step, setStep] = useState<keyof typeof STEP_TITLES | null>(null);

  return (
    <Sheet isVisible title={step ? STEP_TITLES[step] : user.username} onClose={onClose}>
      {step === null && (
        <>
          {isFriend && (
            <SettingsRow
              icon="person-remove"
              tint="blue"
              title="Unfriend"
              onPress={() => setStep('unfriend')}
            />
          )}
          <SettingsRow
            icon="flag"
            tint="yellow"
            title="Report"
            subtitle="Tell a moderator that something is wrong"
            onPress={() => setStep('report')}
          />
          <SettingsRow
            icon="eye-off"
            tint="pink"
            title="Block"
            subtitle="You won’t see each other anymore"
            isDestructive
            onPress={() => setStep('block')}
          />
        </>
      )}
      {step === 'unfriend' && <UnfriendForm user={user} onClose={onClose} />}
      {step === 'report' && <ReportForm targetType="user" targetId={user.id} onDone={onClose} />}
      {step === 'block' && <BlockForm userId={user.id} username={user.username} onDone={onClose} />}
    </Sheet>
  );
}
