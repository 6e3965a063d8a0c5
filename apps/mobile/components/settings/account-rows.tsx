import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ProblemNotice } from '@/components/ui/problem-notice';
import { api } from '@/lib/api/client';
import { forgetDeletedAccount, signOut, useSession } from '@/lib/auth/session';
import { useSendUnsent } from '@/lib/offers/use-send-unsent';

import { SettingsRow } from './settings-row';

/** Sends what is queued first, and asks before losing what could not be sent. */
export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const phone = useSession(({ account }) => account?.phone);
  const sending = useMutation({
    networkMode: 'always',
    mutationFn: useSendUnsent(),
    onSuccess: (unsent) => (unsent === 0 ? signOut() : undefined),
  });
  const unsent = sending.data ?? 0;
  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        label={t('settings.signOut')}
        hint={phone}
        busy={sending.isPending}
        onPress={() => sending.mutate()}
      />
      {unsent > 0 && (
        <ConfirmDialog
          destructive
          heading={t('settings.unsentHeading')}
          message={t('settings.unsent', { count: unsent })}
          confirmLabel={t('settings.signOutAnyway')}
          onConfirm={() => void signOut()}
          onCancel={sending.reset}
        />
      )}
    </>
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const deleting = useMutation({
    networkMode: 'always',
    mutationFn: () => api.delete('/account'),
    onSuccess: forgetDeletedAccount,
  });
  return (
    <>
      <SettingsRow
        icon="trash-outline"
        tone="negative"
        label={t('settings.deleteAccount')}
        hint={t('settings.deleteHint')}
        onPress={() => {
          deleting.reset();
          setAsking(true);
        }}
      />
      {asking && (
        <ConfirmDialog
          destructive
          heading={t('settings.deleteHeading')}
          message={t('settings.deleteWarning')}
          confirmLabel={t('settings.deleteConfirm')}
          busy={deleting.isPending}
          problem={
            <ProblemNotice
              error={deleting.error}
              outcome={t('settings.notDeleted')}
              maxScale={BAR_TEXT_SCALE}
            />
          }
          onConfirm={() => deleting.mutate()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
