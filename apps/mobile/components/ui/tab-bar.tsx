import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLUMN, SPACE } from '@/lib/theme/metrics';
import { SPOTLIGHT } from '@/lib/theme/palette';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const ICONS = {
  feed: { active: 'albums', idle: 'albums-outline' },
  favourites: { active: 'star', idle: 'star-outline' },
  profile: { active: 'person', idle: 'person-outline' },
  settings: { active: 'settings', idle: 'settings-outline' },
} as const;

export type TabName = keyof typeof ICONS;

/** Each tab is as wide as its label needs, so that no language clips. */
export function TabBar({
  state,
  navigation,
  insets,
  dimmed,
}: BottomTabBarProps & { dimmed: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[styles.bar, dimmed && styles.dimmed, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isActive = index === state.index;
          const colour = isActive ? 'action' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={ICONS[name][isActive ? 'active' : 'idle']}
                size={24}
                colour={dimmed ? SPOTLIGHT.muted : colour}
              />
              <AppText variant="small" colour={colour} maxScale={1} style={dimmed && styles.muted}>
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  bar: {
    backgroundColor: palette.card,
    borderTopColor: palette.outline,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  dimmed: { backgroundColor: palette.dimmed, borderTopColor: SPOTLIGHT.faint },
  muted: { color: SPOTLIGHT.muted },
  tabs: { ...COLUMN, height: 64, flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: 60, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
}));
