import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './ui/AppText';
import { IconButton } from './ui/IconButton';
import { TextField } from './ui/TextField';

/** The counter appears when this many characters are left. */
const COUNTER_THRESHOLD = 20;
const TOO_LONG_MESSAGE = 'That’s a bit too long';

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Called only when `value` is not blank and fits `characterLimit`. */
  onSend: () => void;
  /** Also the placeholder. */
  label: string;
  characterLimit: number;
  leftAction?: ReactNode;
}

/** A one-line field with a send button. */
export function Composer({ onSend, leftAction, ...fieldProps }: ComposerProps): ReactNode {
  const { value, label, characterLimit } = fieldProps;
  const remainingCount = characterLimit - value.length;
  const canSend = value.trim() !== '' && remainingCount >= 0;
  useAnnouncement(remainingCount < 0 ? TOO_LONG_MESSAGE : null);
  return (
    <View style={styles.composer}>
      {remainingCount <= COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={remainingCount < 0 ? 'danger' : 'textSecondary'}
          style={styles.counter}
        >
          {remainingCount < 0 && `${TOO_LONG_MESSAGE} · `}
          {value.length} / {characterLimit}
        </AppText>
      )}
      <View style={styles.row}>
        {leftAction}
        <View style={styles.field}>
          <TextField
            {...fieldProps}
            isLabelHidden
            placeholder={label}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={() => canSend && onSend()}
          />
        </View>
        <IconButton
          label="Send"
          icon="arrow-up"
          background="primary"
          disabled={!canSend}
          onPress={() => onSend()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.xs },
  counter: { textAlign: 'right' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});
