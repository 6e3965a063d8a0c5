import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/lib/device/use-back-button';
import { COLUMN, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { BAR_TEXT_SCALE } from './action-bar';
import { ActionButton } from './action-button';
import { AppText } from './app-text';
import { Panel } from './panel';

interface Props {
  heading: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The dialog cannot be left meanwhile, since the request cannot be taken back. */
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
  /** Stays in view with the buttons. */
  problem?: ReactNode;
}

/** Open for as long as it is rendered. Android's Back and the Escape key cancel it. */
export function ConfirmDialog({
  heading,
  message,
  confirmLabel,
  destructive = false,
  busy = false,
  onConfirm,
  onCancel,
  children,
  problem,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const cancel = (): void => {
    if (!busy) onCancel();
  };
  useBackButton(true, cancel);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={heading}
      onRequestClose={cancel}
    >
      <View
        style={[styles.scrim, { paddingTop: top + SPACE.md, paddingBottom: bottom + SPACE.md }]}
      >
        <Panel style={styles.panel}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText variant="subheading" role="heading" aria-level={1} maxScale={BAR_TEXT_SCALE}>
              {heading}
            </AppText>
            {message !== undefined && <AppText>{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            {problem}
            <ActionButton
              kind={destructive ? 'destructive' : 'main'}
              label={confirmLabel}
              busy={busy}
              maxScale={BAR_TEXT_SCALE}
              onPress={onConfirm}
            />
            <ActionButton
              kind="quiet"
              label={t('common.cancel')}
              disabled={busy}
              maxScale={BAR_TEXT_SCALE}
              onPress={cancel}
            />
          </View>
        </Panel>
      </View>
    </Modal>
  );
}

const useStyles = stylesByScheme((palette) => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    backgroundColor: palette.scrim,
  },
  panel: { ...COLUMN, maxWidth: 400, flexShrink: 1, padding: SPACE.lg },
  content: { gap: 12, paddingBottom: SPACE.sm },
  buttons: { gap: SPACE.sm },
}));
