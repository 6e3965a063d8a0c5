import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';

import { ChoiceTile } from './choice-tile';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value | undefined;
  describe: (value: Value) => Omit<ComponentProps<typeof ChoiceTile>, 'chosen'>;
  onChoose: (value: Value) => void;
}

export function RadioTiles<Value extends string>({
  label,
  values,
  chosen,
  describe,
  onChoose,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={{ gap: SPACE.sm }}>
      {values.map((value) => (
        <ChoiceTile
          key={value}
          chosen={value === chosen}
          onPress={() => onChoose(value)}
          {...describe(value)}
        />
      ))}
    </View>
  );
}
