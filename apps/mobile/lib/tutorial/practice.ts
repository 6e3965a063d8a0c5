import type { CardEvent } from '@/lib/deck/use-card-gesture';

import { LESSONS, type Lesson } from './timeline';

export interface Practice {
  /** The gestures that the user has not yet made. */
  left: readonly Lesson[];
  /** Who has the card: the show, the user's finger, or nobody while it settles. */
  turn: 'show' | 'user' | 'settling';
  /** The gesture just made, until the card has settled. */
  made: Lesson | null;
}

export const UNPRACTISED: Practice = { left: LESSONS, turn: 'show', made: null };

export function practise(state: Practice, event: CardEvent | 'settled'): Practice {
  switch (event) {
    case 'touch':
      return { ...state, turn: 'user', made: null };
    case 'release':
      return { ...state, turn: 'settling' };
    case 'settled':
      return { ...state, turn: 'show', made: null };
    default: {
      const made = event === 'tap' ? 'detail' : event;
      return { left: state.left.filter((lesson) => lesson !== made), turn: 'settling', made };
    }
  }
}
