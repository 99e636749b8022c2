import type { ReactNode } from 'react';

import { Gradient } from '@/components/ui/Gradient';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { getPictureLabel, type PictureId } from '@/domain/pictures';
import { TEXT_POST_GRADIENTS, type TextStyle } from '@/domain/posts/schema';

import { ChoiceRow } from './ChoiceRow';

const CHOICE_SIZE = 52;

const GRADIENT_LABELS: Record<TextStyle['gradient'], string> = {
  peach: 'Orange',
  blue: 'Blue',
  violet: 'Purple',
  green: 'Green',
};

// prettier-ignore
const PICTURE_CHOICES: PictureId[] = [
  'speechBubble', 'laugh', 'lightBulb', 'thinking', 'sparklingHeart', 'partyPopper', 'rainbow', 'unicorn',
  'rocket', 'cat', 'dog', 'trex', 'octopus', 'pizza', 'soccerBall', 'gameController', 'musicNotes', 'books',
];

interface ChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Choice({ isSelected, ...props }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.choice, isSelected && styles.selected]}
      {...props}
    />
  );
}

interface TextStylePickerProps {
  textStyle: TextStyle;
  onChange: (textStyle: TextStyle) => void;
}

export function TextStylePicker({ textStyle, onChange }: TextStylePickerProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ChoiceRow label="Color and picture">
        {TEXT_POST_GRADIENTS.map((gradient) => (
          <Choice
            key={gradient}
            label={GRADIENT_LABELS[gradient]}
            isSelected={gradient === textStyle.gradient}
            onPress={() => onChange({ ...textStyle, gradient })}
          >
            <Gradient name={gradient} style={styles.swatch} />
          </Choice>
        ))}
      </ChoiceRow>
      <ChoiceRow>
        {PICTURE_CHOICES.map((pictureId) => (
          <Choice
            key={pictureId}
            label={getPictureLabel(pictureId)}
            isSelected={pictureId === textStyle.pictureId}
            onPress={() => onChange({ ...textStyle, pictureId })}
          >
            <Picture pictureId={pictureId} size={36} />
          </Choice>
        ))}
      </ChoiceRow>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  choice: {
    width: CHOICE_SIZE,
    height: CHOICE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  swatch: { width: 41, height: 41, borderRadius: RADIUS.pill },
}));
