import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/context/AccountContext';
import type { DraftFields } from '@/domain/drafts/schema';
import { useMyGroups } from '@/hooks/useMyGroups';

import { ChoiceRow } from './ChoiceRow';

interface TargetPickerProps {
  fields: DraftFields;
  onChange: (changes: Partial<DraftFields>) => void;
}

function GroupPicker({ fields: { groupId }, onChange }: TargetPickerProps): ReactNode {
  const groups = useMyGroups().data?.filter(({ state }) => state === 'active') ?? [];
  if (groups.length === 0 && groupId === null) return null;

  // Offline, the chosen Group has no name; it stays chosen, so that its post never goes to everyone.
  const isGroupUnknown = groupId !== null && !groups.some(({ id }) => id === groupId);
  return (
    <ChoiceRow label="Share with">
      <Chip
        label="Community"
        pictureId="earth"
        isSelected={groupId === null}
        onPress={() => onChange({ groupId: null })}
      />
      {isGroupUnknown && <Chip label="My Group" icon="people" isSelected onPress={() => {}} />}
      {groups.map(({ id, name, iconId }) => (
        <Chip
          key={id}
          label={name}
          pictureId={iconId}
          isSelected={id === groupId}
          onPress={() => onChange({ groupId: id })}
        />
      ))}
    </ChoiceRow>
  );
}

/** Community or one Group. A challenge entry has no choice, and creators are in no Group. */
export function TargetPicker(props: TargetPickerProps): ReactNode {
  const { role } = useAccount();
  if (props.fields.challengeId === null) return role === 'child' && <GroupPicker {...props} />;
  return (
    <>
      <Banner icon="trophy" tint="violet" title="This is your challenge entry." message="Good luck!" />
      <TextButton
        label="Share as a regular post instead"
        onPress={() => props.onChange({ challengeId: null })}
      />
    </>
  );
}
