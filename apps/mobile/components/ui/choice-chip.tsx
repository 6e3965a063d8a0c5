import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CORNER, SPACE, TOUCH_TARGET_DP } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  chosen?: boolean;
  /** For a chip that is a button. A radio or a checkbox shows whether it is chosen. */
  icon?: IconName;
}

export function ChoiceChip({
  label,
  chosen = false,
  icon,
  role = 'button',
  ...touchable
}: Props): ReactNode {
  const styles = useStyles();
  // An idle chip has a mark too, so that choosing it does not move its neighbours.
  const box = chosen ? 'checkbox' : 'square-outline';
  const disc = chosen ? 'checkmark-circle' : 'ellipse-outline';
  const mark = icon ?? (role === 'checkbox' ? box : disc);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={[styles.chip, role !== 'button' && styles.filling, chosen && styles.chosen]}
      {...touchable}
    >
      <AppText variant="label" colour="title" style={styles.label}>
        {label}
      </AppText>
      <Icon name={mark} size={18} colour={chosen || icon ? 'action' : 'fieldOutline'} />
    </Touchable>
  );
}

export function ChipGroup(view: ViewProps): ReactNode {
  return <View role="group" style={useStyles().group} {...view} />;
}

const useStyles = stylesByScheme((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    minHeight: TOUCH_TARGET_DP,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: SPACE.xs,
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: 1.5,
    borderRadius: CORNER.sheet,
  },
  chosen: { backgroundColor: palette.actionTint, borderColor: palette.action },
  filling: { flexGrow: 1, justifyContent: 'space-between' },
  label: { flexShrink: 1 },
}));
