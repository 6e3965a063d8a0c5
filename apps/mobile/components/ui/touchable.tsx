import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '@/lib/theme/metrics';

const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a button unless given another role, dimmed when pressed or disabled. */
export function Touchable({ style, ...pressable }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressable.disabled === true && { opacity: DISABLED_OPACITY },
      ]}
      {...pressable}
    />
  );
}
