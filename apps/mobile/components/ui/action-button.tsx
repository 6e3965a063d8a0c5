import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { CORNER, SPACE, TOUCH_TARGET_DP } from '@/lib/theme/metrics';
import { usePalette } from '@/lib/theme/palette';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_COLOURS = {
  main: 'onAction',
  quiet: 'title',
  destructive: 'negative',
  link: 'action',
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  maxScale?: number;
}

export function ActionButton({
  label,
  kind = 'main',
  icon,
  busy = false,
  maxScale,
  onPress,
  style,
  ...touchable
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const colour = LABEL_COLOURS[kind];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], style]}
      {...touchable}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[colour]} />}
      {!busy && icon && <Icon name={icon} colour={colour} />}
      <AppText variant="strong" colour={colour} centred maxScale={maxScale} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = stylesByScheme((palette) => ({
  button: {
    minHeight: TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.pill,
  },
  label: { flexShrink: 1 },
  main: { backgroundColor: palette.action },
  quiet: { backgroundColor: palette.recessed, borderWidth: 1, borderColor: palette.outline },
  destructive: { backgroundColor: palette.negativeTint },
  link: { paddingHorizontal: SPACE.sm },
}));
