import type { CardEvent } from '@/lib/deck/use-card-gesture';

import { LESSONS, type Lesson } from './timeline';

/** What a caption can be about. */
export const SUBJECTS = [...LESSONS, 'favourite', 'praise', 'ready'] as const;
export type Subject = (typeof SUBJECTS)[number];

export type PracticeButton = 'like' | 'pass' | 'favourite';

export interface Practice {
  /** The gestures that the user has not yet made. */
  left: readonly Lesson[];
  /** Who has the card: the show, the user's finger, or nobody while it settles. */
  turn: 'show' | 'user' | 'settling';
  /** The gesture just made, until the card has settled. */
  made: Lesson | null;
  /** The caption that answers the user meanwhile, in place of the show's. */
  answer: Subject | null;
}

export const UNPRACTISED: Practice = { left: LESSONS, turn: 'show', made: null, answer: null };

export function practise(
  state: Practice,
  event: CardEvent | 'settled' | { button: PracticeButton },
): Practice {
  // A button shows what it does, but ticks off nothing: the gesture is still to be learnt.
  if (typeof event === 'object')
    return { ...state, turn: 'settling', made: null, answer: event.button };
  const idle = { made: null, answer: state.left.length === 0 ? 'ready' : null } as const;
  switch (event) {
    case 'touch':
      return { ...state, ...idle, turn: 'user' };
    case 'release':
      return { ...state, turn: 'settling' };
    case 'settled':
      return { ...state, ...idle, turn: 'show' };
    default: {
      const made = event === 'tap' ? 'detail' : event;
      const left = state.left.filter((lesson) => lesson !== made);
      return { left, turn: 'settling', made, answer: left.length === 0 ? 'ready' : 'praise' };
    }
  }
}
