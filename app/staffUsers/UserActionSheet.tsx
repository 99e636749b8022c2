import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { DiscardableSheet } from '@/components/moderation/DiscardableSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import type { CommandInput } from '@/domain/commands';
import {
  MAX_REASON_LENGTH,
  MUTE_DURATIONS,
  reasonSchema,
  type UserSummary,
} from '@/domain/moderation/userCommands';
import { useChangeUserStatusMutation, useMuteUserMutation } from '@/store/moderationApi';

import { USER_ACTIONS, type UserAction } from './userActions';

function getReasonLabel(action: UserAction, { role }: UserSummary): string {
  if (action === 'revokeStaff') return 'Reason, for the audit log';
  return role === 'child' ? 'Reason, e-mailed to the parent' : 'Reason, e-mailed to the creator';
}

interface UserActionSheetProps {
  user: UserSummary;
  action: UserAction;
  onClose: () => void;
}

export function UserActionSheet({ user, action, onClose }: UserActionSheetProps): ReactNode {
  const { label, effect, isDestructive } = USER_ACTIONS[action];
  const [reason, setReason] = useState('');
  const [hours, setHours] = useState<CommandInput<'muteUser'>['hours']>(24);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [muteUser, muteRequest] = useMuteUserMutation();
  const [changeStatus, statusRequest] = useChangeUserStatusMutation();
  const reasonError = reasonSchema.safeParse(reason).error?.issues[0]?.message;

  async function submitAction(): Promise<void> {
    setIsSubmitted(true);
    if (reasonError) return;
    const request = { userId: user.id, reason };
    const { error } = await (action === 'muteUser'
      ? muteUser({ ...request, hours })
      : changeStatus({ ...request, command: action }));
    if (!error) onClose();
  }

  return (
    <DiscardableSheet
      title={`${label}: ${user.username}`}
      hasTypedText={reason.trim() !== ''}
      onClose={onClose}
    >
      <AppText color="textSecondary">{effect}</AppText>
      {action === 'muteUser' && (
        <View style={styles.durations}>
          {MUTE_DURATIONS.map((duration) => (
            <Chip
              key={duration.hours}
              label={duration.label}
              isSelected={duration.hours === hours}
              onPress={() => setHours(duration.hours)}
            />
          ))}
        </View>
      )}
      <TextField
        label={getReasonLabel(action, user)}
        multiline
        value={reason}
        error={isSubmitted ? reasonError : null}
        characterLimit={MAX_REASON_LENGTH}
        onChangeText={setReason}
      />
      <ErrorNote error={muteRequest.error ?? statusRequest.error} />
      <Button
        label={`${label} now`}
        tone={isDestructive ? 'danger' : 'primary'}
        isLoading={muteRequest.isLoading || statusRequest.isLoading}
        onPress={() => void submitAction()}
      />
    </DiscardableSheet>
  );
}

const styles = StyleSheet.create({ durations: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
