import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { MentionedUser, TextStyle } from '@/domain/posts/schema';

import { AppText } from '../ui/AppText';
import { Gradient } from '../ui/Gradient';
import { Picture } from '../ui/Picture';

import { MentionText } from './MentionText';

const DEFAULT_STYLE: TextStyle = { gradient: 'peach', pictureId: 'speechBubble' };
const MAX_TITLE_LENGTH = 80;

interface TextPostCardProps {
  text: string;
  textStyle: TextStyle | null;
  mentionedUsers?: MentionedUser[];
  /** A square thumbnail that shows the start of the text. */
  isThumbnail?: boolean;
}

export function TextPostCard({
  text,
  textStyle,
  mentionedUsers = [],
  isThumbnail,
}: TextPostCardProps): ReactNode {
  const { gradient, pictureId } = textStyle ?? DEFAULT_STYLE;
  const fullVariant = text.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <Gradient name={gradient} style={[styles.card, isThumbnail ? styles.thumbnail : styles.full]}>
      <Picture pictureId={pictureId} size={isThumbnail ? 44 : 96} />
      <AppText
        variant={isThumbnail ? 'secondaryStrong' : fullVariant}
        numberOfLines={isThumbnail ? 3 : undefined}
        isCentered
        style={styles.text}
      >
        {isThumbnail ? (
          text
        ) : (
          <MentionText text={text} mentionedUsers={mentionedUsers} variant={fullVariant} isUnderlined />
        )}
      </AppText>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center' },
  full: { minHeight: 260, gap: SPACING.lg, padding: SPACING.xl },
  thumbnail: { aspectRatio: 1, gap: SPACING.xs, padding: SPACING.md },
  text: { alignSelf: 'stretch' },
});
