import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { signOut, useSession } from '@/lib/auth/session';

/** The wizard's way back to Sign-in. */
export function OtherNumber(): ReactNode {
  const { t } = useTranslation();
  const phone = useSession(({ account }) => account?.phone ?? '');
  const [asking, setAsking] = useState(false);
  return (
    <View>
      <AppText variant="support" colour="secondary" centred>
        {t('profile.signedInAs', { phone })}
      </AppText>
      <ActionButton kind="link" label={t('profile.otherNumber')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          heading={t('profile.otherNumber')}
          message={t('profile.leaveWizard')}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => void signOut()}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}
