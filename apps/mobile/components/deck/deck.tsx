import type { ScoredOffer, SwipeAction } from '@tolotra/shared';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { DeckView } from '@/lib/deck/use-deck';
import { useAnnouncement } from '@/lib/device/use-announcement';
import { useOfferActions } from '@/lib/offers/use-offer-actions';
import { useUserData } from '@/lib/offers/user-data';

import { CardStage } from './card-stage';
import { DeckButtons, type DeckButton } from './deck-buttons';
import { DeckCard, LEAVE_MS, type DeckEvent } from './deck-card';
import { DeckPlaceholder, type DeckExits } from './deck-placeholder';

const ARRIVE_MS = 500;

interface Props extends DeckExits {
  deck: DeckView;
  /** True when the deck takes the place of the tutorial or of Detail. */
  uncovered: boolean;
  onOpen: (offer: ScoredOffer) => void;
}

export function Deck({ deck, uncovered, onOpen, ...exits }: Props): ReactNode {
  const { t } = useTranslation();
  const actions = useOfferActions();
  const canUndo = useStore(useUserData().undo, (undo) => undo.offer !== null);
  const lean = useSharedValue(0);
  const [leaving, setLeaving] = useState<{ offer: ScoredOffer; action: SwipeAction } | null>(null);
  // The second half of a double tap on the screen that was here would land on a button.
  const [arriving, setArriving] = useState(uncovered);
  const [focusedId] = useState(uncovered ? deck.cards[0]?.id : undefined);
  // Refs, since two events can arrive before React has drawn the first.
  const touchedId = useRef<string | null>(null);
  const leavingId = useRef<string | null>(null);

  // The query reports a swipe a tick after `leaving` does.
  const [top, behind] = deck.cards.filter(({ id }) => id !== leaving?.offer.id);

  useEffect(() => {
    leavingId.current = leaving?.offer.id ?? null;
    if (!leaving) return;
    const timer = setTimeout(() => setLeaving(null), LEAVE_MS);
    return () => clearTimeout(timer);
  }, [leaving]);

  useEffect(() => {
    const timer = setTimeout(() => setArriving(false), ARRIVE_MS);
    return () => clearTimeout(timer);
  }, []);

  useAnnouncement(leaving ? [t(`offer.${leaving.action}`), top?.title].join('. ') : undefined);

  /** Gestures, buttons and screen-reader actions all end here. */
  const onEvent = useCallback(
    (offer: ScoredOffer, event: DeckEvent): void => {
      if (event === 'touch' || event === 'release') {
        touchedId.current = event === 'touch' ? offer.id : null;
        return;
      }
      if (leavingId.current === offer.id) return;
      if (event === 'tap') return onOpen(offer);
      const action = event === 'pass' ? 'pass' : 'like';
      leavingId.current = offer.id;
      touchedId.current = null;
      if (event === 'favourite' && !offer.favourite) actions.saveFavourite(offer);
      actions.swipe(offer, action);
      setLeaving({ offer, action });
    },
    [actions, onOpen],
  );

  function onPress(button: DeckButton): void {
    if (arriving || (top && touchedId.current === top.id)) return;
    if (button === 'undo') {
      actions.undoSwipe();
      setLeaving(null);
    } else if (top && leavingId.current === null) {
      // A second press while a card leaves would decide on one that the user has not seen.
      onEvent(top, button);
    }
  }

  const stack = [
    // Drawing a new card is the slowest step, so it waits until the last one has left.
    behind && !leaving && { offer: behind, place: 'behind' as const },
    top && { offer: top, place: 'top' as const },
    leaving && { offer: leaving.offer, place: leaving.action },
  ].filter((card) => !!card);

  return (
    <>
      <CardStage>
        {(height) => (
          <>
            {deck.state !== 'cards' && (
              <DeckPlaceholder state={deck.state} height={height} onRetry={deck.retry} {...exits} />
            )}
            {stack.map((card) => (
              <DeckCard
                key={card.offer.id}
                height={height}
                lean={lean}
                takesFocus={card.place === 'top' && card.offer.id === focusedId}
                onEvent={onEvent}
                {...card}
              />
            ))}
          </>
        )}
      </CardStage>
      <DeckButtons
        lean={lean}
        disabled={[
          ...(canUndo ? [] : (['undo'] as const)),
          ...(top ? [] : (['pass', 'favourite', 'like'] as const)),
        ]}
        settling={arriving || leaving !== null}
        starred={top?.favourite}
        onPress={onPress}
      />
    </>
  );
}
