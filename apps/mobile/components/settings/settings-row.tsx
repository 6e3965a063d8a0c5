import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { panelSurface } from '@/components/ui/panel';
import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { usePalette } from '@/lib/theme/palette';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';
import { useHasLargeText } from '@/lib/theme/use-has-large-text';

interface Props {
  icon: IconName;
  label: string;
  hint: string | undefined;
  tone?: 'action' | 'negative';
  busy?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  hint,
  tone = 'action',
  busy = false,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable aria-busy={busy} style={styles.row} onPress={busy ? undefined : onPress}>
      {!hasLargeText && (
        <View style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}>
          <Icon name={icon} colour={tone} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="strong" colour={tone === 'negative' ? tone : 'title'}>
          {label}
        </AppText>
        <AppText variant="support" colour="secondary">
          {hint}
        </AppText>
      </View>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.action} />
      ) : (
        <Icon name="chevron-forward" colour="secondary" />
      )}
    </Touchable>
  );
}

const useStyles = stylesByScheme((palette) => ({
  row: {
    ...panelSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderRadius: CORNER.field,
  },
  tile: { padding: 10, borderRadius: 12 },
  words: { flex: 1 },
}));
