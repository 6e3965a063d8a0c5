import { SMS_CODE_DIGITS } from '@tolotra/shared';
import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

const CELLS = Array.from({ length: SMS_CODE_DIGITS }, (_, index) => index);

interface Props {
  digits: string;
  invalid: boolean;
  onChangeText: (text: string) => void;
  input: RefObject<TextInput | null>;
}

/** One real input laid over six drawn cells, so that paste, autofill and screen readers just work. */
export function CodeField({ digits, invalid, onChangeText, input }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  // Android keeps the focus when its keyboard is hidden, and focusing again would then do nothing.
  const letKeyboardReopen = (): void => {
    if (Platform.OS === 'android' && !Keyboard.isVisible()) input.current?.blur();
  };

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELLS.map((index) => {
          const isNext = focused && index === digits.length;
          return (
            <View
              key={index}
              style={[
                styles.cell,
                index === SMS_CODE_DIGITS / 2 && styles.secondHalf,
                isNext && styles.nextCell,
                invalid && styles.invalidCell,
              ]}
            >
              {isNext ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="heading" maxScale={1.5}>
                  {digits[index]}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        ref={input}
        testID="code-input"
        aria-label={t('signIn.code.label')}
        aria-invalid={invalid}
        value={digits}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onPress={letKeyboardReopen}
        autoFocus
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        textContentType="oneTimeCode"
        importantForAutofill="yes"
        autoCorrect={false}
        caretHidden
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.recessed,
    borderColor: palette.fieldOutline,
    borderWidth: 1,
    borderRadius: CORNER.field - 2,
  },
  secondHalf: { marginLeft: SPACE.xs },
  nextCell: { borderWidth: 2, borderColor: palette.action },
  invalidCell: { borderColor: palette.negative },
  caret: { width: 2, height: 24, borderRadius: 1, backgroundColor: palette.action },
  input: {
    position: 'absolute',
    inset: 0,
    padding: 0,
    color: 'transparent',
    // iOS gives no touches, and so no Paste menu, to a view fainter than this.
    opacity: 0.02,
    outlineStyle: 'solid',
    outlineWidth: 0,
    // Text with no width, so that any tap puts the caret at its end. Safari zooms in below 16.
    ...Platform.select({ web: { fontSize: 16, letterSpacing: -8 }, default: { fontSize: 1 } }),
  },
}));
