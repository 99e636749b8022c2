import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';

interface QuizHeaderProps {
  /** Omitted before the first question and after the last. */
  position?: { questionNumber: number; questionCount: number };
  onClose: () => void;
}

/** The header of every violet quiz screen. */
export function QuizHeader({ position, onClose }: QuizHeaderProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View style={styles.header}>
      {isFocused && <StatusBar style="light" />}
      <IconButton label="Close" icon="close" background="background" onPress={onClose} />
      {position && (
        <>
          <View style={styles.progress}>
            <ProgressBar
              label="Quiz progress"
              progress={position.questionNumber / position.questionCount}
              color="highlight"
              trackColor="secondaryEdge"
            />
          </View>
          <AppText
            variant="bodyStrong"
            color="textInverse"
            aria-label={`Question ${position.questionNumber} of ${position.questionCount}`}
          >
            {position.questionNumber} / {position.questionCount}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  progress: { flex: 1 },
});
