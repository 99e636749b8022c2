import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ErrorNote } from '@/components/errors';
import { ReportForm } from '@/components/reports/ReportForm';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MascotNote } from '@/components/ui/MascotNote';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/context/AccountContext';
import type { Group } from '@/domain/groups/schema';
import { useLeaveGroupMutation } from '@/store/groupsApi';

type Step = 'menu' | 'report' | 'leave';

function describeLeaving({ ownerId, memberCount }: Group, userId: string): string {
  if (ownerId !== userId) return 'You won’t see its chat or posts. You can join again later.';
  return memberCount === 1
    ? 'You’re the only member, so the Group will close.'
    : 'The member who’s been here longest becomes the leader. If no one can, the Group will close.';
}

function LeaveForm({ group, onCancel }: { group: Group; onCancel: () => void }): ReactNode {
  const navigation = useNavigation();
  const { id: userId } = useAccount();
  const [leaveGroup, { isLoading, error }] = useLeaveGroupMutation();

  const submitLeave = async (): Promise<void> => {
    const result = await leaveGroup({ groupId: group.id });
    if (!result.error) navigation.dispatch(StackActions.popToTop());
  };

  return (
    <>
      <MascotNote pose="think" tint="warm" message={describeLeaving(group, userId)} />
      <ErrorNote error={error} />
      <Button label="Leave" tone="danger" isLoading={isLoading} onPress={() => void submitLeave()} />
      <Button label="Stay" tone="neutral" onPress={onCancel} />
    </>
  );
}

interface GroupMenuButtonProps {
  group: Group;
  isMember: boolean;
  /** Adds a row that opens the Group's page. */
  onOpenPage?: () => void;
}

/** The "more" button of a Group, with its sheet: Report and Leave. */
export function GroupMenuButton({ group, isMember, onOpenPage }: GroupMenuButtonProps): ReactNode {
  const { id: userId } = useAccount();
  const [step, setStep] = useState<Step | null>(null);
  const closeSheet = (): void => setStep(null);
  const openPage = (): void => {
    closeSheet();
    onOpenPage?.();
  };
  const titles = { menu: group.name, report: 'Report this Group', leave: 'Leave this Group?' };

  return (
    <>
      <IconButton label="Group options" icon="ellipsis-horizontal" onPress={() => setStep('menu')} />
      <Sheet isVisible={step !== null} title={titles[step ?? 'menu']} onClose={closeSheet}>
        {step === 'menu' && (
          <>
            {onOpenPage && (
              <SettingsRow icon="images" tint="violet" title="Posts and members" onPress={openPage} />
            )}
            {group.authorId !== userId && (
              <SettingsRow icon="flag" tint="yellow" title="Report Group" onPress={() => setStep('report')} />
            )}
            {isMember && (
              <SettingsRow
                icon="exit"
                tint="pink"
                title="Leave Group"
                isDestructive
                onPress={() => setStep('leave')}
              />
            )}
          </>
        )}
        {step === 'report' && <ReportForm targetType="group" targetId={group.id} onDone={closeSheet} />}
        {step === 'leave' && <LeaveForm group={group} onCancel={closeSheet} />}
      </Sheet>
    </>
  );
}
