import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TextVariant } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { splitMentions } from '@/domain/posts/mentions';
import type { MentionedUser } from '@/domain/posts/schema';

import { AppText } from '../ui/AppText';

interface LinkStyleProps {
  variant?: TextVariant;
  /** For a colored background, on which the link color lacks contrast. */
  isUnderlined?: boolean;
}

function MentionLink({
  text,
  userId,
  variant = 'bodyStrong',
  isUnderlined,
}: LinkStyleProps & { text: string; userId: string }): ReactNode {
  const navigation = useNavigation();
  if (useAccount().hiddenUserIds.includes(userId)) return text;
  return (
    <AppText
      role="link"
      variant={variant}
      color={isUnderlined ? 'text' : 'secondary'}
      style={isUnderlined && styles.underlined}
      onPress={() => navigation.navigate('Profile', { userId })}
    >
      {text}
    </AppText>
  );
}

/** The content of an `AppText`. A mention is a link only if the server resolved it and its user is not hidden. */
export function MentionText({
  text,
  mentionedUsers,
  ...styleProps
}: LinkStyleProps & { text: string; mentionedUsers: MentionedUser[] }): ReactNode {
  return splitMentions(text, mentionedUsers).map((part, index) =>
    part.userId === null ? (
      part.text
    ) : (
      <MentionLink key={index} text={part.text} userId={part.userId} {...styleProps} />
    ),
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
});
