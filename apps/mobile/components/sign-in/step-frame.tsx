import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { goBack } from '@/lib/auth/sign-in-flow';
import { useBackButton } from '@/lib/device/use-back-button';
import { SPACE, TOUCH_TARGET_DP } from '@/lib/theme/metrics';
import { BRAND } from '@/lib/theme/palette';
import { useTextScale } from '@/lib/theme/typography';
import { SignInFrame } from './sign-in-frame';

const TIGHT_BELOW_DP = 480;

interface Props {
  heading: string;
  /** Left out when there is little room. */
  intro?: string;
  children: ReactNode;
}

/** With a keyboard up or large text, the heading takes the logo's place to keep the button in sight. */
export function StepFrame({ heading, intro, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const tight = height / useTextScale() < TIGHT_BELOW_DP;
  useBackButton(true, goBack);

  const band = (
    <View style={[styles.bar, !tight && styles.roomyBar]}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        colour={BRAND.white}
        onPress={goBack}
      />
      {tight ? (
        <AppText
          variant="subheading"
          role="heading"
          aria-level={1}
          maxScale={1.3}
          style={styles.barHeading}
        >
          {heading}
        </AppText>
      ) : (
        <View style={styles.logo}>
          <Logo onBand />
        </View>
      )}
    </View>
  );
  return (
    <SignInFrame band={band} tight={tight} onHeight={setHeight}>
      {!tight && (
        <View style={styles.words}>
          <AppText variant="heading" role="heading" aria-level={1} maxScale={1.5}>
            {heading}
          </AppText>
          {intro !== undefined && (
            <AppText variant="support" colour="secondary">
              {intro}
            </AppText>
          )}
        </View>
      )}
      {children}
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  roomyBar: { paddingVertical: SPACE.lg },
  barHeading: { flex: 1, color: BRAND.white },
  logo: { flex: 1, alignItems: 'center', paddingRight: TOUCH_TARGET_DP },
  words: { gap: SPACE.xs },
});
