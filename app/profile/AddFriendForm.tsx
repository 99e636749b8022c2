import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { getErrorMessage } from '@/constants/errorMessages';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { toAlphanumericKey } from '@/domain/typedInput';
import { useSendFriendRequestMutation } from '@/store/friendsApi';

export function AddFriendForm(): ReactNode {
  const account = useAccount();
  const [username, setUsername] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const [sendRequest, { isLoading }] = useSendFriendRequestMutation();
  const usernameKey = toAlphanumericKey(username);
  const canSubmit = usernameKey !== '' && !isLoading;

  const submitRequest = async (): Promise<void> => {
    if (!canSubmit) return;
    if (usernameKey === toAlphanumericKey(account.username)) {
      setErrorText('That’s you! Type your friend’s name.');
      return;
    }
    const result = await sendRequest({ username });
    if (result.error) {
      const { title, message } = getErrorMessage(result.error);
      setErrorText(`${title}. ${message}`);
      return;
    }
    setUsername('');
    setErrorText(null);
    Keyboard.dismiss();
    showToast(
      result.data.isFriend
        ? { kind: 'success', title: 'You’re friends!' }
        : { kind: 'success', title: 'Request sent', message: 'Now it’s up to them.' },
    );
  };

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <TextField
          label="Friend’s Doodlecove name"
          isLabelHidden
          placeholder="Like HappyOtter12"
          value={username}
          error={errorText}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={(text) => {
            setUsername(text);
            setErrorText(null);
          }}
          onSubmitEditing={() => void submitRequest()}
        />
      </View>
      <View style={styles.button}>
        <IconButton
          label="Send friend request"
          icon="person-add"
          background="primary"
          disabled={!canSubmit}
          onPress={() => void submitRequest()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  button: { paddingTop: SPACING.xs },
});
