import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { getPictureLabel, type PictureId } from '@/domain/pictures';

import { FieldError } from './FieldError';
import { PictureSheet } from './PictureSheet';

const PICTURE_BUTTON_SIZE = 64;

interface IllustratedFieldProps {
  label: string;
  placeholder: string;
  characterLimit: number;
  multiline?: boolean;
  text: string;
  pictureId: PictureId | null;
  textError?: string;
  pictureError?: string;
  onChangeText: (text: string) => void;
  onChangePicture: (pictureId: PictureId) => void;
}

/** A text and the picture that goes with it. */
export function IllustratedField({
  text,
  pictureId,
  textError,
  pictureError,
  onChangePicture,
  ...fieldProps
}: IllustratedFieldProps): ReactNode {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Touchable
          label={`${fieldProps.label} picture${pictureId ? `: ${getPictureLabel(pictureId)}` : ''}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
          style={[styles.picture, !pictureId && styles.empty, !!pictureError && styles.invalid]}
        >
          {pictureId ? (
            <Picture pictureId={pictureId} size={46} />
          ) : (
            <Icon name="image" color="secondary" size={26} />
          )}
        </Touchable>
        <View style={styles.text}>
          <TextField {...fieldProps} value={text} error={textError} submitBehavior="blurAndSubmit" />
        </View>
      </View>
      <FieldError message={pictureError} />
      {isPicking && (
        <PictureSheet
          text={text}
          onSelect={(selectedId) => {
            setIsPicking(false);
            onChangePicture(selectedId);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  picture: {
    width: PICTURE_BUTTON_SIZE,
    height: PICTURE_BUTTON_SIZE,
    marginTop: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: colors.violet,
    backgroundColor: colors.violet,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.secondary },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
