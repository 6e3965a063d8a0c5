import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { AppText } from '@/components/ui/app-text';
import { useAnnouncement } from '@/lib/device/use-announcement';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

/** `step` counts from 1. */
export function StepProgress({ step, steps }: { step: number; steps: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('profile.step', { step, steps });
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={steps}
      aria-valuenow={step}
      style={styles.progress}
    >
      <AppText variant="label" colour="secondary" maxScale={BAR_TEXT_SCALE}>
        {label}
      </AppText>
      <View style={styles.bar}>
        {Array.from({ length: steps }, (_, index) => (
          <View key={index} style={[styles.part, index < step && styles.reached]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  progress: { gap: SPACE.sm, padding: SPACE.md, paddingBottom: SPACE.sm },
  bar: { flexDirection: 'row', gap: 6 },
  part: { flex: 1, height: 6, borderRadius: CORNER.pill, backgroundColor: palette.outline },
  reached: { backgroundColor: palette.action },
}));
