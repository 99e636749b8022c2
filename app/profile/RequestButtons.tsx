import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useAcceptFriendRequestMutation, useDeclineFriendRequestMutation } from '@/store/friendsApi';

/** The two answers to the friend request from `userId`. */
export function RequestButtons({ userId }: { userId: string }): ReactNode {
  const [acceptRequest, { isLoading: isAccepting }] = useAcceptFriendRequestMutation();
  const [declineRequest, { isLoading: isDeclining }] = useDeclineFriendRequestMutation();
  return (
    <View style={styles.buttons}>
      <Button
        label="No thanks"
        tone="neutral"
        size="small"
        isLoading={isDeclining}
        disabled={isAccepting}
        onPress={() => void declineRequest({ userId }).unwrap().catch(showErrorToast)}
        style={styles.button}
      />
      <Button
        label="Accept"
        size="small"
        isLoading={isAccepting}
        disabled={isDeclining}
        onPress={() => void acceptRequest({ userId }).unwrap().catch(showErrorToast)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
