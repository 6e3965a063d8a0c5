import { LANGUAGES } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignInFrame } from '@/components/sign-in/sign-in-frame';
import { WelcomeBand } from '@/components/sign-in/welcome-band';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { ChoiceTile } from '@/components/ui/choice-tile';
import { confirmLanguage } from '@/lib/auth/sign-in-flow';
import { LANGUAGE_NAMES } from '@/lib/i18n/translations';
import { SPACE } from '@/lib/theme/metrics';

export function LanguageScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <SignInFrame tallBand band={<WelcomeBand />}>
      <AppText variant="subheading" role="heading" aria-level={1} maxScale={1.5}>
        {t('signIn.language.heading')}
      </AppText>
      <View role="radiogroup" aria-label={t('signIn.language.heading')} style={styles.choices}>
        {LANGUAGES.map((language) => (
          <ChoiceTile
            key={language}
            testID={`language-${language}`}
            label={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            chosen={language === i18n.language}
            onPress={() => void i18n.changeLanguage(language)}
          />
        ))}
      </View>
      <ActionButton
        testID="language-continue"
        label={t('common.continue')}
        onPress={confirmLanguage}
      />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm } });
