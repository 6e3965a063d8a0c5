import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { AppText } from './app-text';

interface Props {
  heading?: string;
  children: ReactNode;
}

/** A page clear of the status bar, as a centred column. Its children add their own gutter. */
export function TabPage({ heading, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="main" style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.column}>
        {heading !== undefined && (
          <AppText
            variant="heading"
            role="heading"
            aria-level={1}
            maxScale={1.3}
            style={styles.heading}
          >
            {heading}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { ...COLUMN, flex: 1 },
  heading: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
}));
