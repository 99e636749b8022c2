import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { Post } from '@/domain/posts/schema';

import { TextPostCard } from '../posts/TextPostCard';
import { AppText } from '../ui/AppText';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { PictureCircle } from '../ui/PictureCircle';
import { Touchable } from '../ui/Touchable';

/** The visual of a `quiz_share` post. At full size it opens the quiz. */
export function QuizResultCard({ post, isThumbnail }: { post: Post; isThumbnail?: boolean }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { quizResult, textStyle } = post;
  if (!quizResult || !textStyle) return null;

  const { quizId, quizTitle, title } = quizResult;
  if (isThumbnail) return <TextPostCard text={`I got: ${title}`} textStyle={textStyle} isThumbnail />;
  return (
    <Touchable
      label={`${quizTitle} I got: ${title}. Take this quiz`}
      onPress={() => navigation.navigate('Quiz', { quizId })}
    >
      <Gradient name={textStyle.gradient} style={styles.card}>
        <AppText variant="secondaryStrong" isCentered>
          {quizTitle}
        </AppText>
        <PictureCircle pictureId={textStyle.pictureId} tint="background" size={132} />
        <AppText variant="title" isCentered>
          I got: {title}
        </AppText>
        <View style={styles.invitation}>
          <Icon name="play" color="secondary" size={16} />
          <AppText variant="secondaryStrong" color="secondary">
            Take this quiz
          </AppText>
        </View>
      </Gradient>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.gutter },
  invitation: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
