import { PART_MAX_POINTS, type ScoreBreakdown } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { MOVING_LAYER } from '@/lib/theme/layers';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

const PARTS = ['sector', 'skills', 'city', 'contract'] as const;

interface Props {
  breakdown: ScoreBreakdown;
  open: DerivedValue<number>;
}

/** A sheet that rises inside the card, with the start of what Detail would show. */
export function DetailGlimpse({ breakdown, open }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const risen = useAnimatedStyle(() => ({
    opacity: Math.min(1, open.get() * 3),
    transform: [{ translateY: `${(1 - open.get()) * 100}%` }],
  }));
  return (
    <Animated.View testID="tutorial-glimpse" style={[styles.sheet, risen]}>
      <View style={styles.row}>
        <Icon name="reader-outline" colour="action" />
        <AppText variant="title" maxScale={1}>
          {t('tutorial.glimpse')}
        </AppText>
      </View>
      {PARTS.map((part) => (
        <View key={part} style={styles.row}>
          <AppText variant="label" numberOfLines={1} maxScale={1} style={styles.name}>
            {t(`detail.parts.${part}`)}
          </AppText>
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${(100 * breakdown[part]) / PART_MAX_POINTS[part]}%` }]}
            />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  sheet: {
    ...StyleSheet.absoluteFill,
    ...MOVING_LAYER,
    top: SPACE.sm,
    gap: 12,
    padding: SPACE.md,
    backgroundColor: palette.actionTint,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    boxShadow: '0 -3px 10px rgba(8, 13, 24, 0.18)',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { width: '42%' },
  track: { flex: 1, height: 6, borderRadius: CORNER.pill, backgroundColor: palette.outline },
  bar: { height: 6, borderRadius: CORNER.pill, backgroundColor: palette.decoration },
}));
