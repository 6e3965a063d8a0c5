import { LANGUAGES } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DeleteAccountRow, SignOutRow } from '@/components/settings/account-rows';
import { NotificationRows } from '@/components/settings/notification-rows';
import { SettingsRow } from '@/components/settings/settings-row';
import { SettingsSection } from '@/components/settings/settings-section';
import { RadioTiles } from '@/components/ui/radio-tiles';
import { TabPage } from '@/components/ui/tab-page';
import { chooseLanguage } from '@/lib/auth/session';
import { useLanguage } from '@/lib/i18n/i18n';
import { LANGUAGE_NAMES } from '@/lib/i18n/translations';
import { SPACE } from '@/lib/theme/metrics';

export function SettingsTab({ onReplayTutorial }: { onReplayTutorial: () => void }): ReactNode {
  const { t } = useTranslation();
  const chosen = useLanguage();
  return (
    <TabPage heading={t('common.tabs.settings')}>
      <ScrollView contentContainerStyle={styles.content}>
        {/* First, so that someone who cannot read the current language finds it. */}
        <SettingsSection heading={t('settings.language')}>
          <RadioTiles
            label={t('settings.language')}
            values={LANGUAGES}
            chosen={chosen}
            describe={(code) => ({ label: LANGUAGE_NAMES[code], testID: `language-${code}` })}
            onChoose={chooseLanguage}
          />
        </SettingsSection>
        <SettingsSection heading={t('settings.notifications')}>
          <NotificationRows />
        </SettingsSection>
        <SettingsSection heading={t('settings.help')}>
          <SettingsRow
            icon="hand-left-outline"
            label={t('settings.replayTutorial')}
            hint={t('settings.replayHint')}
            onPress={onReplayTutorial}
          />
        </SettingsSection>
        <SettingsSection heading={t('settings.account')}>
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsSection>
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.md, paddingTop: SPACE.sm },
});
