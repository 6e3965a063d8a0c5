import { useQuery } from '@tanstack/react-query';
import { NOTIFICATION_MODES, type NotificationChoices } from '@tolotra/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { ProblemNotice } from '@/components/ui/problem-notice';
import { RadioTiles } from '@/components/ui/radio-tiles';
import { Waiting } from '@/components/ui/waiting';
import { pushGateway } from '@/lib/push/push-gateway';
import { pushRegistration } from '@/lib/push/push-registration';
import { useChoiceSaving, useNotificationChoices } from '@/lib/push/use-notification-choices';

import { MinimumScoreDialog, SummaryTimeDialog } from './choice-dialogs';
import { SettingsRow } from './settings-row';

export function NotificationRows(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useNotificationChoices({ recheck: true });
  if (data) return <LoadedRows saved={data} />;
  if (!error) return <Waiting />;
  return (
    <ProblemNotice error={error} outcome={t('settings.notLoaded')} onRetry={() => void refetch()} />
  );
}

function LoadedRows({ saved }: { saved: NotificationChoices }): ReactNode {
  const { t } = useTranslation();
  const saving = useChoiceSaving(saved);
  const registration = useQuery({ ...pushRegistration, enabled: false });
  const [editing, setEditing] = useState<'time' | 'score' | null>(null);
  const dialog = { saved, onClose: () => setEditing(null) };

  return (
    <>
      <RadioTiles
        label={t('settings.notifications')}
        values={NOTIFICATION_MODES}
        chosen={saving.isPending ? saving.variables.mode : saved.mode}
        describe={(mode) => ({
          label: t(`settings.modes.${mode}.label`),
          hint: t(`settings.modes.${mode}.hint`),
          // Each save sends all the choices, so a second must wait for the first.
          disabled: saving.isPending,
        })}
        onChoose={(mode) => saving.mutate({ mode })}
      />
      <ProblemNotice error={saving.error} outcome={t('settings.notSaved')} />
      {registration.data === 'denied' && (
        <Notice
          tone="caution"
          message={t('settings.denied')}
          action={{
            label: t('settings.openSystemSettings'),
            onPress: () => void Linking.openSettings(),
          }}
        />
      )}
      {pushGateway.isLocal && (
        <AppText variant="support" colour="secondary">
          {t('settings.localPush')}
        </AppText>
      )}
      <SettingsRow
        icon="time-outline"
        label={t('settings.time')}
        hint={saved.dailyTime}
        busy={saving.isPending}
        onPress={() => setEditing('time')}
      />
      <SettingsRow
        icon="speedometer-outline"
        label={t('settings.minScore')}
        hint={t('offer.percent', { score: saved.minScore })}
        busy={saving.isPending}
        onPress={() => setEditing('score')}
      />
      {editing === 'time' && <SummaryTimeDialog {...dialog} />}
      {editing === 'score' && <MinimumScoreDialog {...dialog} />}
    </>
  );
}
