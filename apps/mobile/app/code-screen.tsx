import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { CodeField } from '@/components/sign-in/code-field';
import { CodeStatus } from '@/components/sign-in/code-status';
import { KeepInView } from '@/components/sign-in/keep-in-view';
import { StepFrame } from '@/components/sign-in/step-frame';
import { WaitButton } from '@/components/sign-in/wait-button';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { displayPhone } from '@/lib/auth/phone-entry';
import { isVerdict } from '@/lib/auth/sign-in-failure';
import { editCode, goBack, sendCode, submitCode } from '@/lib/auth/sign-in-flow';
import { type SentCode, useSignIn } from '@/lib/auth/sign-in-store';
import { SPACE } from '@/lib/theme/metrics';

const HELP_AFTER_RESENDS = 2;

export function CodeScreen({ sent }: { sent: SentCode }): ReactNode {
  const { t } = useTranslation();
  const { digits, busy, failure } = useSignIn();
  const input = useRef<TextInput>(null);
  const resend = (): void => {
    input.current?.focus();
    void sendCode();
  };
  return (
    <StepFrame heading={t('signIn.code.heading')}>
      <View style={styles.recipient}>
        <View accessible style={styles.sentTo}>
          <AppText variant="support" colour="secondary">
            {t('signIn.code.sentTo')}
          </AppText>
          <AppText variant="strong" maxScale={1.6} style={styles.number}>
            {displayPhone(sent.phone)}
          </AppText>
        </View>
        <ActionButton
          kind="link"
          label={t('signIn.code.change')}
          aria-label={t('signIn.code.changeNumber')}
          style={styles.change}
          onPress={goBack}
        />
      </View>
      <KeepInView style={styles.code}>
        <CodeField
          input={input}
          digits={digits}
          invalid={failure !== null && isVerdict(failure)}
          onChangeText={editCode}
        />
        <CodeStatus />
      </KeepInView>
      {failure?.during === 'verifying' && !isVerdict(failure) && (
        <ActionButton label={t('common.retry')} icon="refresh" onPress={() => void submitCode()} />
      )}
      <WaitButton
        kind="quiet"
        label={t('signIn.code.resend')}
        wait={sent.resendWait}
        waitingLabel={(seconds) => t('signIn.code.resendIn', { seconds })}
        busy={busy === 'sending'}
        onPress={resend}
      />
      {sent.resends >= HELP_AFTER_RESENDS && (
        <AppText variant="support" colour="secondary">
          {t('signIn.code.help')}
        </AppText>
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  recipient: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  sentTo: { flexGrow: 1, flexShrink: 1 },
  number: { letterSpacing: 0.5 },
  change: { marginHorizontal: -SPACE.sm },
  code: { gap: SPACE.sm },
});
