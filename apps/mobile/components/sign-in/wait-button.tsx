import type { ComponentProps, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import type { Wait } from '@/lib/auth/countdown';
import { useSecondsLeft } from '@/lib/auth/use-seconds-left';
import { TOUCH_TARGET_DP } from '@/lib/theme/metrics';

interface Props extends ComponentProps<typeof ActionButton> {
  wait: Wait | undefined;
  waitingLabel: (seconds: number) => string;
}

/** A button that counts down before it can be pressed. */
export function WaitButton({ wait, waitingLabel, ...button }: Props): ReactNode {
  const seconds = useSecondsLeft(wait);
  if (seconds === 0) return <ActionButton {...button} />;
  return (
    <Pressable role="button" disabled style={styles.waiting}>
      <AppText variant="support" colour="secondary" centred style={styles.countdown}>
        {waitingLabel(seconds)}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Not dimmed like other disabled buttons, since it is there to be read.
  waiting: { minHeight: TOUCH_TARGET_DP, justifyContent: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
});
