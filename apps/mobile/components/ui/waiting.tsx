import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';
import { usePalette } from '@/lib/theme/palette';

export function Waiting(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('common.loading')}
      color={usePalette().action}
      style={{ padding: SPACE.lg }}
    />
  );
}
