import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { type ColorName, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import type { ChatRow } from '@/domain/messages/chatRows';
import { useAppDispatch } from '@/store';
import { sendMessage } from '@/store/chatThunks';

const STATUS_LINES: Record<ChatRow['status'], { label: string; icon: IconName; color: ColorName }> = {
  sending: { label: 'Sending', icon: 'ellipsis-horizontal', color: 'textSecondary' },
  pending: { label: 'Being checked', icon: 'time-outline', color: 'warning' },
  published: { label: 'Sent', icon: 'checkmark', color: 'textSecondary' },
  rejected: { label: 'Not allowed', icon: 'close-circle', color: 'dangerText' },
  removed: { label: 'Deleted', icon: 'trash', color: 'textSecondary' },
  failed: { label: 'Not sent', icon: 'alert-circle', color: 'dangerText' },
};

/** The line under the user's own message. */
export function MessageStatus({ row: { message, status } }: { row: ChatRow }): ReactNode {
  const dispatch = useAppDispatch();
  const canSend = getFeatureDenial(useAccount(), 'sendingChat') === null;
  const { label, icon, color } = STATUS_LINES[status];
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Icon name={icon} size={14} color={color} />
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      </View>
      {status === 'failed' && canSend && (
        <TextButton label="Send again" icon="refresh" onPress={() => void dispatch(sendMessage(message))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
