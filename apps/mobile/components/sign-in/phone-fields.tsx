import { MADAGASCAR_NUMBER_DIGITS, type PhoneProblem } from '@tolotra/shared/phone';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { LabelledInput } from '@/components/ui/labelled-input';
import {
  checkEntry,
  displayPhone,
  doubtAbout,
  isMalagasy,
  withNumberText,
  withPrefixText,
} from '@/lib/auth/phone-entry';
import { editPhone, tidyPhone } from '@/lib/auth/sign-in-flow';
import { useSignIn } from '@/lib/auth/sign-in-store';
import { SPACE } from '@/lib/theme/metrics';
import { useTextScale } from '@/lib/theme/typography';
import { KeepInView } from './keep-in-view';

const PREFIX_WIDTH_DP = 78;
const STACK_ABOVE_TEXT_SCALE = 1.2;
// Far more than any number, so that a paste is never cut.
const MAX_TYPED_CHARS = 64;
const HINT_ID = 'phone-hint';
const BOTH_FIELDS = {
  inputMode: 'tel',
  maxLength: MAX_TYPED_CHARS,
  submitBehavior: 'submit',
  blurOnSubmit: false,
  'aria-describedby': HINT_ID,
} as const;

interface Props {
  /** Another message stands below, so only a mistake in the number is worth a line. */
  quiet: boolean;
  onSubmit: () => void;
}

export function PhoneFields({ quiet, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const entry = useSignIn((state) => state.entry);
  const textScale = useTextScale();
  const numberInput = useRef<TextInput>(null);
  const [editing, setEditing] = useState<'prefix' | 'number' | null>('number');
  const check = checkEntry(entry);
  const problem = check.valid ? null : check.problem;
  const doubt = check.valid && doubtAbout(check.e164);
  // What more typing can put right is a hint, and becomes an error once the field is left.
  const isUnfinished =
    problem === 'empty' ||
    (problem === 'too_short' && editing !== null) ||
    (problem === 'unknown_country' && editing === 'prefix');
  const error = isUnfinished ? null : problem;

  const explain = (which: PhoneProblem): string =>
    (which === 'too_short' || which === 'too_long') && isMalagasy(entry)
      ? t(`signIn.phone.malagasy.${which}`, { digits: MADAGASCAR_NUMBER_DIGITS })
      : t(`signIn.phone.problem.${which}`);
  const leave = (): void => {
    setEditing(null);
    tidyPhone();
  };

  return (
    <KeepInView>
      <View style={[styles.group, textScale <= STACK_ABOVE_TEXT_SCALE && styles.row]}>
        <LabelledInput
          {...BOTH_FIELDS}
          testID="phone-prefix"
          label={t('signIn.phone.prefix')}
          autoComplete="tel-country-code"
          value={entry.prefix}
          invalid={error === 'unknown_country'}
          frameStyle={{ width: PREFIX_WIDTH_DP * textScale }}
          onChangeText={(text) => editPhone(withPrefixText(entry, text))}
          onFocus={() => setEditing('prefix')}
          onBlur={leave}
          onSubmitEditing={() => numberInput.current?.focus()}
        />
        <LabelledInput
          {...BOTH_FIELDS}
          ref={numberInput}
          testID="phone-number"
          label={t('signIn.phone.number')}
          placeholder={isMalagasy(entry) ? t('signIn.phone.example') : undefined}
          autoComplete="tel"
          textContentType="telephoneNumber"
          enterKeyHint="send"
          autoFocus
          style={styles.digits}
          value={entry.number}
          invalid={error !== null && error !== 'unknown_country'}
          frameStyle={textScale <= STACK_ABOVE_TEXT_SCALE && styles.number}
          onChangeText={(text) => editPhone(withNumberText(entry, text))}
          onFocus={() => setEditing('number')}
          onBlur={leave}
          onSubmitEditing={onSubmit}
        />
      </View>
      <View id={HINT_ID} aria-live="polite" style={(!quiet || error !== null) && styles.hint}>
        {error && <FieldError message={explain(error)} />}
        {!quiet && problem && !error && (
          <AppText variant="support" colour="secondary">
            {explain(problem)}
          </AppText>
        )}
        {!quiet && check.valid && (
          <AppText variant="support" colour={doubt ? 'caution' : 'positive'}>
            {doubt
              ? t(`signIn.phone.${doubt}`)
              : t('signIn.phone.willGoTo', { phone: displayPhone(check.e164) })}
          </AppText>
        )}
      </View>
    </KeepInView>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  number: { flex: 1 },
  digits: { letterSpacing: 0.5 },
  hint: { marginTop: SPACE.sm },
});
