import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { RaisedTile, type TileTone } from '@/components/ui/RaisedTile';
import { SPACING } from '@/constants/theme';
import type { PictureId } from '@/domain/pictures';

import { useQuizLayout } from './useQuizLayout';

interface AnswerGridProps {
  options: { text: string; pictureId: PictureId; correct?: boolean }[];
  chosenIndex: number | undefined;
  /** Marks the correct and the wrongly chosen option, and takes no more presses. */
  isRevealed: boolean;
  onChoose: (optionIndex: number) => void;
}

export function AnswerGrid({ options, chosenIndex, isRevealed, onChoose }: AnswerGridProps): ReactNode {
  const { optionPictureSize, optionHeight, optionVariant } = useQuizLayout();

  function getTone(optionIndex: number): TileTone {
    if (isRevealed && options[optionIndex]?.correct) return 'correct';
    if (optionIndex !== chosenIndex) return 'neutral';
    return isRevealed ? 'incorrect' : 'selected';
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(({ text, pictureId }, index) => {
        const tone = getTone(index);
        return (
          <RaisedTile
            key={index}
            role="radio"
            label={tone === 'correct' ? `${text}, the right answer` : text}
            aria-checked={index === chosenIndex}
            tone={tone}
            onPress={isRevealed ? undefined : () => onChoose(index)}
            style={styles.tile}
            contentStyle={[styles.content, { minHeight: optionHeight }]}
          >
            <Picture pictureId={pictureId} size={optionPictureSize} />
            <AppText variant={optionVariant} isCentered>
              {text}
            </AppText>
            <View style={styles.mark}>
              {tone === 'correct' && <Icon name="checkmark-circle" color="success" size={26} />}
              {tone === 'incorrect' && <Icon name="close-circle" color="danger" size={26} />}
            </View>
          </RaisedTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  mark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
