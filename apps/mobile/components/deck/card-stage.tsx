import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';

import { PEEK_DP } from './card-layer';

interface Props {
  /** Called with a card's height, once that is known. Later children are drawn above earlier ones. */
  children: (cardHeight: number) => ReactNode;
}

/** The deck's own container. It takes the free height, and clips nothing. */
export function CardStage({ children }: Props): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View
      testID="card-stage"
      collapsable={false}
      style={styles.stage}
      // A hidden tab reports no height in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {height > 0 && children(height - PEEK_DP)}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, marginHorizontal: SPACE.md, zIndex: 1 } });
