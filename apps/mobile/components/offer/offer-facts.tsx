import type { ScoredOffer } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACE } from '@/lib/theme/metrics';

interface Props {
  offer: Pick<ScoredOffer, 'city' | 'remote' | 'contractType'>;
  maxScale?: number;
}

/** Place and contract, as far as the offer gives them. */
export function OfferFacts({ offer, maxScale }: Props): ReactNode {
  const { t } = useTranslation();
  const facts: [IconName, string][] = [];
  if (offer.city) facts.push(['location-outline', offer.city]);
  if (offer.remote) facts.push(['laptop-outline', t('offer.remote')]);
  if (offer.contractType)
    facts.push(['document-text-outline', t(`offer.contract.${offer.contractType}`)]);
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      {facts.map(([icon, label]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={16} colour="secondary" />
          <AppText
            variant="label"
            numberOfLines={maxScale === undefined ? undefined : 1}
            maxScale={maxScale}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1 },
});
