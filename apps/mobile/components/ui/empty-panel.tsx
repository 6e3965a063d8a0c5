import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Panel } from './panel';

interface Props {
  icon: IconName;
  heading: string;
  help?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyPanel({ icon, heading, help, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} colour="action" />
      </View>
      <AppText variant="title" role="heading" aria-level={2} centred>
        {heading}
      </AppText>
      {help !== undefined && (
        <AppText variant="support" colour="secondary" centred>
          {help}
        </AppText>
      )}
      {children !== undefined && <View style={styles.buttons}>{children}</View>}
    </Panel>
  );
}

const useStyles = stylesByScheme((palette) => ({
  panel: { padding: SPACE.lg, gap: SPACE.sm },
  disc: {
    width: 60,
    height: 60,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: CORNER.pill,
    backgroundColor: palette.actionTint,
  },
  buttons: { gap: SPACE.sm, marginTop: SPACE.sm },
}));
