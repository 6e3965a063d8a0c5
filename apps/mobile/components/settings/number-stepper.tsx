import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

interface Props {
  name: string;
  shown: string;
  /** Missing at the end of the range. */
  onDecrease?: () => void;
  onIncrease?: () => void;
}

export function NumberStepper({ name, shown, onDecrease, onIncrease }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={styles.field}>
      <AppText variant="label" colour="title" maxScale={BAR_TEXT_SCALE}>
        {name}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          colour="action"
          label={t('settings.decrease', { name })}
          disabled={!onDecrease}
          onPress={onDecrease}
        />
        <AppText variant="subheading" aria-live="polite" maxScale={BAR_TEXT_SCALE}>
          {shown}
        </AppText>
        <IconButton
          icon="add"
          colour="action"
          label={t('settings.increase', { name })}
          disabled={!onIncrease}
          onPress={onIncrease}
        />
      </View>
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  field: { gap: SPACE.xs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: palette.recessed,
    borderColor: palette.fieldOutline,
    borderWidth: 1,
    borderRadius: CORNER.field,
  },
}));
