import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { CORNER, SPACE } from '@/lib/theme/metrics';
import { usePalette } from '@/lib/theme/palette';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';
import { MAX_TEXT_SCALE, textStyle } from '@/lib/theme/typography';

import { AppText } from './app-text';
import { FieldError } from './field-error';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  /** Marks the field as wrong where its error is shown elsewhere. */
  invalid?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function LabelledInput({
  label,
  error,
  invalid = error !== undefined,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, frameStyle]}>
      <AppText variant="label" colour="title" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={palette.secondary}
        style={[styles.input, focused && styles.focused, invalid && styles.invalid, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  frame: { gap: SPACE.sm },
  input: {
    ...textStyle('input'),
    minHeight: 52,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    color: palette.title,
    backgroundColor: palette.recessed,
    borderColor: palette.fieldOutline,
    borderWidth: 1,
    borderRadius: CORNER.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The padding gives back what the thicker border takes, so the text does not move.
  focused: { borderWidth: 2, paddingHorizontal: 13, borderColor: palette.action },
  invalid: { borderColor: palette.negative },
}));
