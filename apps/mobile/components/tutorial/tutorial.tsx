import type { ScoredOffer } from '@tolotra/shared';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardStage } from '@/components/deck/card-stage';
import { DeckButtons } from '@/components/deck/deck-buttons';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { moveFocus } from '@/lib/device/move-focus';
import { useBackButton } from '@/lib/device/use-back-button';
import { COLUMN, SPACE } from '@/lib/theme/metrics';
import { SPOTLIGHT } from '@/lib/theme/palette';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';
import { MAX_TEXT_SCALE } from '@/lib/theme/typography';
import { LESSONS } from '@/lib/tutorial/timeline';
import { useRehearsal } from '@/lib/tutorial/use-rehearsal';

import { Finger } from './finger';
import { MovingCaptions } from './moving-captions';
import { PracticeCard } from './practice-card';
import { StepDots } from './step-dots';
import { StillCaptions } from './still-captions';

/** With less height than this, the buttons give their room to the card. */
const BUTTONS_FIT_DP = { moving: 460, still: 560 };

/** Nothing here scrolls, so text grows only as far as leaves the card room for the hand. */
function textCeiling(height: number): number {
  return Math.max(1, Math.min(MAX_TEXT_SCALE, 1 + (height - 470) / 380));
}

interface Props {
  offer: ScoredOffer | undefined;
  /** False in the background and on other tabs. */
  watched: boolean;
  onDone: () => void;
}

/** Takes the deck's place while it plays, so that nothing beneath it can be reached or recorded. */
export function Tutorial({ offer, watched, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const rehearsal = useRehearsal(watched, still);
  const { left, pose, presence, cardX, glimpse, gesture, press } = rehearsal;
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const maxScale = textCeiling(height);
  const instructions = useRef<View>(null);

  useBackButton(watched, onDone);
  useEffect(() => (instructions.current ? moveFocus(instructions.current) : undefined), []);

  const spoken = [
    `${t('tutorial.title')}.`,
    ...LESSONS.map(
      (lesson) => `${t(`tutorial.${lesson}.gesture`)} ${t(`tutorial.${lesson}.result`)}.`,
    ),
    t('tutorial.spoken'),
    t('tutorial.note'),
  ].join(' ');

  return (
    <View role="main" style={[styles.dimmed, { paddingTop: useSafeAreaInsets().top }]}>
      {watched && <StatusBar style="light" />}
      <View
        style={styles.column}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      >
        <View
          ref={instructions}
          accessible
          role="heading"
          aria-level={1}
          aria-label={spoken}
          tabIndex={-1}
          style={[styles.captions, still && styles.upright]}
        >
          <View aria-hidden>
            {still ? (
              <StillCaptions left={left} maxScale={maxScale} />
            ) : (
              <MovingCaptions rehearsal={rehearsal} maxScale={maxScale} />
            )}
          </View>
        </View>
        <CardStage>
          {(cardHeight) => (
            <>
              <PracticeCard
                offer={offer}
                height={cardHeight}
                x={cardX}
                glimpse={glimpse}
                gesture={gesture}
              />
              <Finger pose={pose} presence={presence} cardHeight={cardHeight} still={still} />
            </>
          )}
        </CardStage>
        {height >= BUTTONS_FIT_DP[still ? 'still' : 'moving'] && (
          <DeckButtons
            forShow
            lean={cardX}
            disabled={['undo']}
            starred={rehearsal.answer === 'favourite'}
            onPress={(button) => button !== 'undo' && press(button)}
          />
        )}
        <View style={styles.closing}>
          <AppText aria-hidden variant="label" centred maxScale={maxScale} style={styles.note}>
            {t('tutorial.note')}
          </AppText>
          <View style={styles.lastRow}>
            {!still && <StepDots rehearsal={rehearsal} />}
            <ActionButton
              label={t('tutorial.gotIt')}
              maxScale={maxScale}
              style={styles.gotIt}
              onPress={onDone}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  dimmed: { flex: 1, backgroundColor: palette.dimmed },
  column: { ...COLUMN, flex: 1 },
  // The padding below leaves room for the corner of a tilted card.
  captions: {
    paddingHorizontal: SPACE.md,
    paddingTop: 12,
    paddingBottom: SPACE.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  upright: { paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  closing: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  note: { color: SPOTLIGHT.text },
  lastRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  gotIt: { flex: 1 },
}));
