import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardFrame } from '@/components/ui/keyboard-frame';
import { Panel } from '@/components/ui/panel';
import { COLUMN, CORNER, SPACE } from '@/lib/theme/metrics';
import { BRAND } from '@/lib/theme/palette';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';
import { KeptEdgeContext } from './keep-in-view';

const CARD_OVERLAP_DP = 28;
const NARROW_BELOW_DP = 360;

interface Props {
  band: ReactNode;
  /** Gives the spare height to the band, which brings the card within the thumb's reach. */
  tallBand?: boolean;
  /** Trims the spacing. */
  tight?: boolean;
  /** Reports the height that the status bar and the keyboard leave. */
  onHeight?: (height: number) => void;
  children: ReactNode;
}

export function SignInFrame({ band, tallBand, tight, onHeight, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW_DP;
  const [bandHeight, setBandHeight] = useState(0);
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [keptEdge, setKeptEdge] = useState(0);
  const scroll = useRef<ScrollView>(null);
  const hiddenDp = bandHeight - CARD_OVERLAP_DP + keptEdge + SPACE.sm - viewHeight;
  useEffect(() => {
    if (keptEdge > 0 && hiddenDp > 0) scroll.current?.scrollTo({ y: hiddenDp, animated: false });
  }, [keptEdge, hiddenDp]);

  return (
    <KeyboardFrame>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <StatusBar style="light" />
        <LinearGradient
          colors={BRAND.band}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.gradient, { height: insets.top + bandHeight }]}
        />
        <ScrollView
          ref={scroll}
          role="main"
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grows}
          onLayout={({ nativeEvent: { layout } }) => {
            setViewHeight(layout.height);
            onHeight?.(layout.height);
          }}
        >
          <View
            style={[styles.band, tallBand && styles.grows]}
            onLayout={({ nativeEvent }) => setBandHeight(nativeEvent.layout.height)}
          >
            {band}
          </View>
          <View style={[styles.page, !tallBand && styles.grows, { paddingBottom: insets.bottom }]}>
            <View style={styles.column}>
              <Panel
                style={[styles.card, isNarrow && styles.narrowCard, tight && styles.tightCard]}
              >
                <KeptEdgeContext value={setKeptEdge}>{children}</KeptEdgeContext>
              </Panel>
            </View>
          </View>
        </ScrollView>
      </View>
    </KeyboardFrame>
  );
}

const useStyles = stylesByScheme((palette) => ({
  screen: { flex: 1, backgroundColor: BRAND.blue },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  grows: { flexGrow: 1 },
  band: { ...COLUMN, paddingBottom: CARD_OVERLAP_DP },
  page: { backgroundColor: palette.page },
  column: { ...COLUMN, marginTop: -CARD_OVERLAP_DP, padding: SPACE.md, paddingTop: 0 },
  card: { padding: SPACE.lg, borderRadius: CORNER.sheet },
  narrowCard: { paddingHorizontal: SPACE.md },
  tightCard: { paddingVertical: 12, gap: SPACE.sm },
}));
