import type { SwipeAction } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { leanToward } from '@/lib/deck/swipe-rule';
import { SPACE, TOUCH_TARGET_DP } from '@/lib/theme/metrics';

import { LARGE_BUTTON_DP, RoundButton } from './round-button';
import { SWIPE_LOOKS } from './swipe-words';

export type DeckButton = SwipeAction | 'favourite' | 'undo';

interface Props {
  lean: DerivedValue<number>;
  disabled: readonly DeckButton[];
  /** True for a moment after the top card has changed, when presses are ignored. */
  settling?: boolean;
  /** The tutorial's copy: unlabelled, and for touch only. */
  forShow?: boolean;
  starred?: boolean;
  onPress: (button: DeckButton) => void;
}

export function DeckButtons({
  lean,
  disabled,
  settling,
  forShow = false,
  starred,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const passLit = useDerivedValue(() => leanToward('pass', lean.get()));
  const likeLit = useDerivedValue(() => leanToward('like', lean.get()));
  const buttons = [
    {
      name: 'undo',
      label: t('common.undo'),
      icon: 'arrow-undo',
      colour: 'secondary',
      size: TOUCH_TARGET_DP,
    },
    {
      name: 'pass',
      label: t('offer.pass'),
      ...SWIPE_LOOKS.pass,
      size: LARGE_BUTTON_DP,
      lit: passLit,
    },
    {
      name: 'favourite',
      label: t('offer.favourite'),
      icon: starred ? 'star' : 'star-outline',
      colour: 'action',
      size: TOUCH_TARGET_DP,
    },
    {
      name: 'like',
      label: t('offer.like'),
      ...SWIPE_LOOKS.like,
      size: LARGE_BUTTON_DP,
      lit: likeLit,
    },
  ] as const;

  return (
    <View
      role="group"
      aria-label={t('deck.actions')}
      aria-disabled={settling}
      aria-hidden={forShow}
      style={[styles.row, forShow && styles.unlabelled]}
    >
      {buttons.map(({ name, ...look }) => (
        <RoundButton
          key={name}
          testID={`deck-${name}`}
          face={{ ...look, labelShown: !forShow }}
          disabled={disabled.includes(name)}
          tabIndex={forShow || disabled.includes(name) ? -1 : 0}
          onPress={() => onPress(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  unlabelled: { paddingVertical: SPACE.xs },
});
