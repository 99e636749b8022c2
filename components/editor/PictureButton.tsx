import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { RADIUS, SIZES } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { getPictureLabel, type PictureId } from '@/domain/pictures';

import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';

import { PictureSheet } from './PictureSheet';

const BUTTON_SIZE = 64;

interface PictureButtonProps {
  label: string;
  /** The text that the picture illustrates. */
  text: string;
  pictureId: PictureId | null;
  isInvalid: boolean;
  onChange: (pictureId: PictureId) => void;
}

/** Shows one picture, and opens the picker to change it. */
export function PictureButton({
  label,
  text,
  pictureId,
  isInvalid,
  onChange,
}: PictureButtonProps): ReactNode {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Touchable
        label={pictureId ? `${label}: ${getPictureLabel(pictureId)}` : label}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
        style={[styles.button, !pictureId && styles.empty, isInvalid && styles.invalid]}
      >
        {pictureId ? (
          <Picture pictureId={pictureId} size={46} />
        ) : (
          <Icon name="image" color="secondary" size={26} />
        )}
      </Touchable>
      {isPicking && (
        <PictureSheet
          text={text}
          onSelect={(selectedId) => {
            setIsPicking(false);
            onChange(selectedId);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: colors.violet,
    backgroundColor: colors.violet,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.secondary },
  invalid: { borderColor: colors.danger },
}));
