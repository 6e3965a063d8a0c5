import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';

import type { Question } from './profile-draft';

interface QuestionScroll {
  scroll: RefObject<ScrollView | null>;
  /** The one view inside the scroll view. */
  content: RefObject<View | null>;
  /** The ref for a question's view. */
  place: (question: Question) => (view: View | null) => void;
  typingIn: (question: Question) => { onFocus: () => void; onBlur: () => void };
  /** For the scroll view's `onLayout`, which the keyboard causes. */
  keepTypingInView: () => void;
}

/** Brings into view the first question that failed a check, and the one being typed in. */
export function useQuestionScroll(failed: readonly Question[]): QuestionScroll {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const views = useRef(new Map<Question | undefined, View | null>());
  const focused = useRef<Question>(undefined);

  const reveal = useCallback((question: Question | undefined) => {
    if (!content.current) return;
    // Measured when needed: on the web, onLayout does not report a view that only moved.
    views.current
      .get(question)
      ?.measureLayout(content.current, (_left, top) =>
        scroll.current?.scrollTo({ y: top - SPACE.md }),
      );
  }, []);

  useEffect(() => reveal(failed[0]), [reveal, failed]);

  return {
    scroll,
    content,
    place: (question) => (view) => void views.current.set(question, view),
    typingIn: (question) => ({
      onFocus: () => (focused.current = question),
      onBlur: () => (focused.current = undefined),
    }),
    keepTypingInView: () => reveal(focused.current),
  };
}
