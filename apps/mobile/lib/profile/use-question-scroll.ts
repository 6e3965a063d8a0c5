import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';

import type { Question } from './profile-draft';

/** For a text box, so that it and its suggestions stay above the keyboard. */
export interface TypingProps {
  ref: (box: TextInput | null) => void;
  onFocus: () => void;
  onBlur: () => void;
}

interface QuestionScroll {
  scroll: RefObject<ScrollView | null>;
  /** The one view inside the scroll view. */
  content: RefObject<View | null>;
  /** The ref for a question's view. */
  place: (question: Question) => (view: View | null) => void;
  typingIn: (question: Question) => TypingProps;
  /** For the scroll view's `onLayout`, which the keyboard causes. */
  keepTypingInView: () => void;
}

/** Brings to the top the first question that failed a check, or the box being typed in. */
export function useQuestionScroll(failed: readonly Question[]): QuestionScroll {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const views = useRef(new Map<Question | undefined, View | null>());
  const boxes = useRef(new Map<Question | undefined, TextInput | null>());
  const focused = useRef<Question>(undefined);

  const reveal = useCallback((view: View | TextInput | null | undefined) => {
    if (!content.current) return;
    // Measured when needed: on the web, onLayout does not report a view that only moved.
    view?.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: top - SPACE.xl }),
    );
  }, []);

  useEffect(() => reveal(views.current.get(failed[0])), [reveal, failed]);

  return {
    scroll,
    content,
    place: (question) => (view) => void views.current.set(question, view),
    typingIn: (question) => ({
      ref: (box) => void boxes.current.set(question, box),
      onFocus: () => (focused.current = question),
      onBlur: () => (focused.current = undefined),
    }),
    keepTypingInView: () => reveal(boxes.current.get(focused.current)),
  };
}
