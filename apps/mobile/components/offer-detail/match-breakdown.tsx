import { MAX_SCORE, PART_MAX_POINTS, type ScoredOffer, type ScorePart } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

const PARTS = Object.keys(PART_MAX_POINTS) as ScorePart[];

/** Each part's points, then what the cap takes off, so that the lines add up to the score. */
export function MatchBreakdown({ offer }: { offer: ScoredOffer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const overCap = PARTS.reduce((sum, part) => sum + offer.breakdown[part], 0) - offer.score;
  const gaps: Partial<Record<ScorePart, string | false>> = {
    sector: offer.sector === null && t('detail.noSectorGiven'),
    skills: offer.skills.length === 0 && t('detail.noSkillsListed'),
    city: offer.city === null && !offer.remote && t('detail.noCityGiven'),
    contract: offer.contractType === null && t('detail.noContractGiven'),
  };

  return (
    <View role="list" style={styles.lines}>
      {PARTS.map((part) => {
        const figures = { points: offer.breakdown[part], most: PART_MAX_POINTS[part] };
        return (
          <Line key={part} name={t(`detail.parts.${part}`)} points={t('detail.points', figures)}>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${(100 * figures.points) / figures.most}%` }]} />
            </View>
            {gaps[part] && (
              <AppText variant="support" colour="secondary">
                {gaps[part]}
              </AppText>
            )}
          </Line>
        );
      })}
      {overCap > 0 && <Line name={t('detail.cap', { most: MAX_SCORE })} points={`−${overCap}`} />}
      <Line
        isTotal
        name={t('detail.total')}
        points={t('detail.points', { points: offer.score, most: MAX_SCORE })}
      />
    </View>
  );
}

interface LineProps {
  name: string;
  points: string;
  isTotal?: boolean;
  children?: ReactNode;
}

function Line({ name, points, isTotal, children }: LineProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={[styles.line, isTotal && styles.total]}>
      <View style={styles.words}>
        <AppText variant={isTotal ? 'title' : 'body'} style={styles.name}>
          {name}
        </AppText>
        <AppText variant={isTotal ? 'title' : 'strong'} style={styles.points}>
          {points}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  lines: { gap: 12 },
  line: { gap: SPACE.xs },
  total: { paddingTop: 12, borderTopWidth: 1, borderTopColor: palette.outline },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  name: { flexShrink: 1 },
  points: { marginLeft: 'auto' },
  track: { height: 6, borderRadius: CORNER.pill, backgroundColor: palette.outline },
  fill: { height: '100%', borderRadius: CORNER.pill, backgroundColor: palette.action },
}));
