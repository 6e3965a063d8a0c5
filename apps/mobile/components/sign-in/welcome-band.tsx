import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Logo } from '@/components/ui/logo';
import { SPACE } from '@/lib/theme/metrics';
import { BRAND } from '@/lib/theme/palette';
import { DECK_SKETCH_DP, DeckSketch } from './deck-sketch';

const SKETCH_SCALE = { least: 0.6, most: 1.5 };

export function WelcomeBand(): ReactNode {
  const { t } = useTranslation();
  const [spareHeight, setSpareHeight] = useState(0);
  const scale = Math.min(spareHeight / DECK_SKETCH_DP, SKETCH_SCALE.most);
  return (
    <View style={styles.band}>
      <Logo onBand />
      <View
        style={styles.spare}
        onLayout={({ nativeEvent }) => setSpareHeight(nativeEvent.layout.height)}
      >
        {scale >= SKETCH_SCALE.least && <DeckSketch scale={scale} />}
      </View>
      <AppText variant="slogan" maxScale={1.3} style={styles.slogan}>
        {t('signIn.slogan')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexGrow: 1, alignItems: 'flex-start', padding: SPACE.lg, paddingBottom: SPACE.md },
  spare: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SPACE.md,
  },
  slogan: { color: BRAND.white },
});
