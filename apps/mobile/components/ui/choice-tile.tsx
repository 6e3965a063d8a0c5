import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const MARKS = {
  radio: { chosen: 'checkmark-circle', idle: 'ellipse-outline' },
  checkbox: { chosen: 'checkbox', idle: 'square-outline' },
} as const;

interface Props extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  hint?: string;
  icon?: IconName;
  chosen: boolean;
  /** Put radios in a View with the radiogroup role and a label. */
  role?: keyof typeof MARKS;
}

export function ChoiceTile({
  label,
  hint,
  icon,
  chosen,
  role = 'radio',
  style,
  ...touchable
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      style={[styles.tile, chosen && styles.chosen, style]}
      {...touchable}
    >
      {icon && <Icon name={icon} size={22} colour={chosen ? 'action' : 'secondary'} />}
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="support" colour="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <Icon
        name={MARKS[role][chosen ? 'chosen' : 'idle']}
        size={22}
        colour={chosen ? 'action' : 'fieldOutline'}
      />
    </Touchable>
  );
}

const useStyles = stylesByScheme((palette) => ({
  tile: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: 1.5,
    borderRadius: CORNER.field,
  },
  chosen: { backgroundColor: palette.actionTint, borderColor: palette.action },
  words: { flex: 1 },
}));
