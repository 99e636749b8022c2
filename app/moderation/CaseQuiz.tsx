import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PostCaption } from '@/components/posts/PostCaption';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { StatusPill } from '@/components/ui/StatusPill';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { PictureId } from '@/domain/pictures';
import type { QuizDefinition } from '@/domain/quizzes/schema';

function PictureRow({ pictureId, children }: { pictureId: PictureId; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Picture pictureId={pictureId} size={32} />
      <View style={styles.rowText}>{children}</View>
    </View>
  );
}

function QuestionBlock({ question }: { question: QuizDefinition['questions'][number] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <PictureRow pictureId={question.pictureId}>
        <AppText variant="bodyStrong" style={styles.title}>
          {question.text}
        </AppText>
      </PictureRow>
      {question.options.map((option, index) => (
        <PictureRow key={index} pictureId={option.pictureId}>
          <AppText variant="secondary">{option.text}</AppText>
          {'correct' in option && option.correct && (
            <StatusPill label="Correct" icon="checkmark" tint="green" />
          )}
        </PictureRow>
      ))}
      {'funFact' in question && (
        <AppText variant="secondary" color="textSecondary">
          Fun fact: {question.funFact}
        </AppText>
      )}
    </View>
  );
}

/** Every text and picture of a creator's quiz on one page. */
export function CaseQuiz({ quizId, quiz }: { quizId: string; quiz: QuizDefinition }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.quiz}>
      <View style={styles.row}>
        <PictureCircle pictureId={quiz.pictureId} tint="violet" size={56} />
        <View style={styles.title}>
          <AppText variant="heading">{quiz.title}</AppText>
          {quiz.tags.length > 0 && <PostCaption text="" tags={quiz.tags} />}
        </View>
      </View>
      <Button
        label="Play it as a child would"
        icon="play"
        tone="neutral"
        size="small"
        onPress={() => navigation.navigate('Quiz', { quizId })}
      />
      {quiz.questions.map((question, index) => (
        <QuestionBlock key={index} question={question} />
      ))}
      {quiz.type === 'personality' &&
        quiz.results.map(({ key, title, description, pictureId }) => (
          <View key={key} style={styles.block}>
            <PictureRow pictureId={pictureId}>
              <AppText variant="bodyStrong">Result: {title}</AppText>
            </PictureRow>
            <AppText variant="secondary">{description}</AppText>
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  quiz: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  title: { flex: 1 },
  block: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowText: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}));
