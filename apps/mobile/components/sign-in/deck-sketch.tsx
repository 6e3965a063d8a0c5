import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { CORNER } from '@/lib/theme/metrics';
import { BRAND, PALETTES } from '@/lib/theme/palette';

/** Its height, with the margin that it needs. */
export const DECK_SKETCH_DP = 170;

/** A wordless picture of what the app does: an offer card on its way to being liked. */
export function DeckSketch({ scale }: { scale: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.sketch, { transform: [{ scale }] }]}>
      <View style={[styles.card, styles.last]} />
      <View style={[styles.card, styles.next]} />
      <View style={[styles.card, styles.top]}>
        <View style={styles.tile}>
          <Icon name="briefcase" size={18} colour={BRAND.white} />
        </View>
        <View style={[styles.line, styles.title]} />
        <View style={[styles.line, styles.company]} />
        <View style={styles.chips}>
          <View style={styles.chip} />
          <View style={styles.chip} />
        </View>
        <View style={styles.like}>
          <Icon name="heart" size={20} colour={BRAND.white} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sketch: { position: 'absolute', width: 104, height: 124 },
  card: { position: 'absolute', inset: 0, borderRadius: 16, backgroundColor: BRAND.white },
  last: {
    opacity: 0.14,
    transform: [{ translateX: -52 }, { translateY: 8 }, { rotate: '-16deg' }],
  },
  next: { opacity: 0.3, transform: [{ translateX: -16 }, { rotate: '-4deg' }] },
  top: {
    padding: 12,
    gap: 8,
    boxShadow: '0 8px 24px rgba(8, 13, 24, 0.28)',
    transform: [{ translateX: 34 }, { translateY: 2 }, { rotate: '10deg' }],
  },
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 4,
    borderRadius: 10,
    backgroundColor: BRAND.blue,
  },
  line: { height: 7, borderRadius: CORNER.pill },
  title: { width: 72, backgroundColor: BRAND.navy },
  company: { width: 48, backgroundColor: PALETTES.light.outline },
  chips: { flexDirection: 'row', gap: 5, marginTop: 'auto' },
  chip: { width: 30, height: 14, borderRadius: CORNER.pill, backgroundColor: BRAND.sky },
  like: {
    position: 'absolute',
    top: -10,
    right: -14,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: BRAND.white,
    borderRadius: CORNER.pill,
    backgroundColor: PALETTES.light.positive,
  },
});
