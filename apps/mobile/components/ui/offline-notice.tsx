import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnection } from '@/lib/api/connection';
import { publicApi } from '@/lib/api/transport';

import { BAR_TEXT_SCALE } from './action-bar';
import { Notice } from './notice';

/** Nothing while online. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const [busy, setBusy] = useState(false);
  if (online) return null;

  // An answer counts as reconnecting, which restarts whatever was waiting.
  function retry(): void {
    setBusy(true);
    void Promise.allSettled([publicApi.get('/health')]).then(() => setBusy(false));
  }

  return (
    <Notice
      tone="caution"
      icon="cloud-offline-outline"
      message={t('common.offlineWillSync')}
      action={{ label: t('common.retry'), onPress: retry, busy }}
      maxScale={BAR_TEXT_SCALE}
    />
  );
}
