import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { PictureId } from '@/domain/pictures';

import { FieldError } from '../ui/FieldError';
import { TextField } from '../ui/TextField';

import { PictureButton } from './PictureButton';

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
  return (
    <View style={styles.row}>
      <View style={styles.picture}>
        <PictureButton
          label={`${fieldProps.label} picture`}
          text={text}
          pictureId={pictureId}
          isInvalid={!!pictureError}
          onChange={onChangePicture}
        />
      </View>
      <View style={styles.text}>
        <TextField {...fieldProps} value={text} error={textError} submitBehavior="blurAndSubmit" />
        <FieldError message={pictureError} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  picture: { marginTop: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
