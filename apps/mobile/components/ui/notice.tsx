import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/lib/device/use-announcement';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { usePalette } from '@/lib/theme/palette';

import { ActionButton } from './action-button';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const ICONS = {
  action: 'information-circle-outline',
  positive: 'checkmark-circle-outline',
  caution: 'warning-outline',
  negative: 'alert-circle-outline',
} as const;

interface Props {
  message: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
  maxScale?: number;
}

/** A tinted banner, which a screen reader says when it appears. */
export function Notice({ message, tone = 'action', icon, action, maxScale }: Props): ReactNode {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: palette[`${tone}Tint`], borderColor: `${palette[tone]}55` },
      ]}
    >
      <View style={styles.message}>
        <Icon name={icon ?? ICONS[tone]} colour={tone} />
        <AppText
          variant="support"
          colour={tone}
          role="alert"
          maxScale={maxScale}
          style={styles.words}
        >
          {message}
        </AppText>
      </View>
      {action && <ActionButton kind="link" maxScale={maxScale} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: CORNER.field,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
});
