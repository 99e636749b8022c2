import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import { TOPIC_GRADIENTS } from '@/domain/catalogue/topicGradients';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import { isEditableByCreator, type Quiz } from '@/domain/quizzes/quiz';

const STATE_PILLS: Record<Quiz['state'], StatusPillProps> = {
  pending: { label: 'Being checked', icon: 'time', tint: 'yellow' },
  published: { label: 'Live in Discover', icon: 'checkmark-circle', tint: 'green' },
  rejected: { label: 'Needs a change', icon: 'alert-circle', tint: 'pink' },
  withdrawn: { label: 'Taken down', icon: 'eye-off', tint: 'violet' },
};

export function OwnQuizCard({ quiz, onWithdraw }: { quiz: Quiz; onWithdraw: () => void }): ReactNode {
  const navigation = useNavigation();
  const { id: quizId, state, rejectReason, definition } = quiz;
  const buttonProps = { size: 'small', style: styles.fill } as const;
  return (
    <Card role="article">
      <View style={styles.row}>
        <PictureCircle
          pictureId={definition.pictureId}
          tint={TOPIC_GRADIENTS[definition.topicId]}
          size={60}
        />
        <View style={[styles.fill, styles.summary]}>
          <AppText variant="bodyStrong">{definition.title}</AppText>
          <StatusPill {...STATE_PILLS[state]} />
        </View>
      </View>
      {state === 'rejected' && rejectReason && (
        <AppText variant="secondary" color="textSecondary">
          {REJECT_REASONS[rejectReason].explanation}
        </AppText>
      )}
      <View style={styles.row}>
        <Button
          {...buttonProps}
          label={state === 'published' ? 'Play' : 'Preview'}
          tone="neutral"
          onPress={() => navigation.navigate('Quiz', { quizId })}
        />
        {isEditableByCreator(quiz) && (
          <Button
            {...buttonProps}
            label="Edit"
            tone="secondary"
            onPress={() => navigation.navigate('QuizEditor', { quizId })}
          />
        )}
        {state === 'published' && (
          <Button {...buttonProps} label="Take down" tone="caution" onPress={onWithdraw} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  summary: { gap: SPACING.xs },
});
