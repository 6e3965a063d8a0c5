import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, TOUCH_TARGET_DP } from '@/lib/theme/metrics';
import type { ColourRole } from '@/lib/theme/palette';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  colour?: ColourRole | `#${string}`;
}

export function IconButton({
  icon,
  label,
  colour = 'title',
  style,
  ...touchable
}: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchable}>
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
});
