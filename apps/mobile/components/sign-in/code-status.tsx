import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { useSignIn } from '@/lib/auth/sign-in-store';
import { useFailureMessage } from '@/lib/auth/use-failure-message';
import { useAnnouncement } from '@/lib/device/use-announcement';
import { SPACE } from '@/lib/theme/metrics';
import { usePalette } from '@/lib/theme/palette';
import { textStyle } from '@/lib/theme/typography';

/** The line under the cells. It keeps its height when empty, so that nothing below it jumps. */
export function CodeStatus(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { busy, failure, news } = useSignIn();
  const message = useFailureMessage(failure);
  const isChecking = busy === 'verifying';
  const justResent = news === 'resent';
  const progress = isChecking
    ? t('signIn.code.checking')
    : news
      ? t(`signIn.code.${news}`)
      : undefined;
  useAnnouncement(progress);

  if (message) return <FieldError message={message} />;
  return (
    <View role="status" style={styles.line}>
      {isChecking && <ActivityIndicator aria-hidden color={palette.action} />}
      {justResent && <Icon name="checkmark-circle" size={18} colour="positive" />}
      <AppText
        variant="support"
        colour={justResent ? 'positive' : 'secondary'}
        style={styles.words}
      >
        {progress}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: textStyle('support').lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  words: { flex: 1 },
});
