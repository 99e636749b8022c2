import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { completeMention, getMentionPrefix } from '@/domain/posts/mentions';
import { useFriends } from '@/hooks/useFriends';

import { Chip } from './ui/Chip';

const MAX_SUGGESTION_COUNT = 10;

interface MentionSuggestionsProps {
  text: string;
  onChangeText: (text: string) => void;
}

function FriendChips({
  prefix,
  onSelect,
}: {
  prefix: string;
  onSelect: (username: string) => void;
}): ReactNode {
  const friends = useFriends().data?.filter(({ username }) => username.toLowerCase().startsWith(prefix));
  if (!friends?.length) return null;
  return (
    <ScrollView
      horizontal
      aria-label="Friends to mention"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {friends.slice(0, MAX_SUGGESTION_COUNT).map(({ id, username, avatarId }) => (
        <Chip
          key={id}
          label={`@${username}`}
          pictureId={avatarId}
          background="violet"
          onPress={() => onSelect(username)}
        />
      ))}
    </ScrollView>
  );
}

/** Offers friends' names while `text` ends in an unfinished mention. Friends load only then. */
export function MentionSuggestions({ text, onChangeText }: MentionSuggestionsProps): ReactNode {
  const { role } = useAccount();
  const prefix = getMentionPrefix(text);
  if (role !== 'child' || prefix === null) return null;
  return (
    <FriendChips prefix={prefix} onSelect={(username) => onChangeText(completeMention(text, username))} />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm },
});
