import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export type Tone = 'neutral' | 'action' | 'positive' | 'caution' | 'negative';

interface Props extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** For a frame that cannot grow, where the label also stays on one line. */
  maxScale?: number;
}

/** A small label that is not a control. */
export function Pill({
  label,
  tone = 'neutral',
  icon,
  maxScale,
  style,
  ...view
}: Props): ReactNode {
  const styles = useStyles();
  const colour = tone === 'neutral' ? 'text' : tone;
  return (
    <View style={[styles.pill, styles[tone], style]} {...view}>
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <AppText
        variant="label"
        colour={colour}
        numberOfLines={maxScale === undefined ? undefined : 1}
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: CORNER.card,
  },
  label: { flexShrink: 1 },
  neutral: { backgroundColor: palette.recessed },
  action: { backgroundColor: palette.actionTint },
  positive: { backgroundColor: palette.positiveTint },
  caution: { backgroundColor: palette.cautionTint },
  negative: { backgroundColor: palette.negativeTint },
}));
