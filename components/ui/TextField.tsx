import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAccessibility } from '@/context/AccessibilityContext';
import { createStyles, useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** Leaves the label to screen readers, where an icon and placeholder already name the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string | null;
  /** Shows a counter. Longer text is kept, so that pasted text is never cut; the form refuses it. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  characterLimit,
  placeholder,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { isUppercase } = useAccessibility().settings;
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value.length;
  const isOverLimit = characterLimit !== undefined && characterCount > characterLimit;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="secondaryStrong" style={styles.label}>
            {label}
          </AppText>
          {characterLimit !== undefined && (
            <AppText variant="caption" color={isOverLimit ? 'danger' : 'textSecondary'}>
              {characterCount} / {characterLimit}
            </AppText>
          )}
        </View>
      )}
      <View style={[styles.box, isFocused && styles.focused, (isOverLimit || !!error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={isUppercase ? placeholder?.toUpperCase() : placeholder}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { alignSelf: 'stretch', gap: SPACING.xs + 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget + SPACING.xs,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
