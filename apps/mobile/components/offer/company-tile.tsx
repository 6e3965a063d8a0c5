import type { ScoredOffer } from '@tolotra/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BRAND } from '@/lib/theme/palette';

interface Props {
  offer: Pick<ScoredOffer, 'company' | 'title'>;
  size?: number;
}

export function CompanyTile({ offer, size = 44 }: Props): ReactNode {
  const initial = /[a-z\dà-öø-ÿ]/i.exec(offer.company + offer.title)?.[0].toUpperCase();
  return (
    <LinearGradient
      aria-hidden
      colors={BRAND.tile}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <AppText variant={size < 40 ? 'strong' : 'subheading'} maxScale={1} style={styles.initial}>
        {initial}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  initial: { color: BRAND.white },
});
